import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';
import fontSubsets from './fontSubsets.mjs';
import offlineSite from './offlineSite.mjs';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Our `.js` files hold JSX, and go through React Compiler as they do in Metro and Jest. */
const ourSource = {
  name: 'our-source',
  enforce: 'pre',
  async transform(source, id) {
    if (!id.endsWith('.js') || id.includes('/node_modules/')) return null;
    const { code, map } = await transformAsync(source, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['babel-plugin-react-compiler'],
    });
    return transformWithOxc(code, id, { lang: 'jsx' }, map);
  },
};

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: './',
  plugins: [ourSource, fontSubsets, offlineSite],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    extensions: ['.web.js', '.web.mjs', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: here('reactNative.js') },
      { find: /^\.\/useBackButton$/, replacement: here('appBack.js') },
      { find: /^@sayem314\/react-native-keep-awake$/, replacement: here('keepAwake.js') },
    ],
  },
  // Screens are loaded with `require`, which only a bundle can serve.
  experimental: { bundledDev: true },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // The libraries' 'use client' directives mean nothing in a plain bundle.
      checks: { moduleLevelDirective: false },
    },
  },
}));
