module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [{ test: ['./App.js', './src'], plugins: ['babel-plugin-react-compiler'] }],
};
