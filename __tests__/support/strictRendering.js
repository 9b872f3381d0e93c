/**
 * React 19 ignores PropTypes, so here every element is checked against them as it is made. Any
 * console error then fails its test. package.json gives prop-types a react-is that knows React 19.
 */

import PropTypes from 'prop-types';

const runtime = jest.requireActual('react/jsx-runtime');

['jsx', 'jsxs'].forEach((name) => {
  const make = runtime[name];
  runtime[name] = (type, props, key) => {
    // eslint-disable-next-line react/forbid-foreign-prop-types -- tests are never a production build
    if (type?.propTypes) PropTypes.checkPropTypes(type.propTypes, props, 'prop', type.name);
    return make(type, props, key);
  };
});

/* eslint-disable no-console -- this replaces it */
const errors = [];
const { warn } = console;
console.error = (...parts) => errors.push(parts.join(' '));
// react-native-modal 13 causes this one, in every suite that opens an overlay.
console.warn = (text, ...rest) =>
  /^InteractionManager has been deprecated/.test(text) || warn(text, ...rest);
/* eslint-enable no-console */

/** For a test that expects errors. */
export const takeConsoleErrors = () => errors.splice(0);

afterEach(() => expect(takeConsoleErrors()).toEqual([]));
