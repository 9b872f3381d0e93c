/**
 * `react-native` in the browser: react-native-web, and two modules that react-native-modal calls.
 */

export * from 'react-native-web';
export { BackHandler } from './appBack';

export const InteractionManager = {
  createInteractionHandle: () => null,
  clearInteractionHandle: () => {},
};
