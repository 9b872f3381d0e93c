/**
 * `react-native` in the browser: react-native-web, and two modules that react-native-modal calls.
 */

export * from 'react-native-web';

export const InteractionManager = {
  createInteractionHandle: () => null,
  clearInteractionHandle: () => {},
};

export const BackHandler = { addEventListener: () => ({ remove: () => {} }) };
