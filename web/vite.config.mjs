import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform(code, id) {
    const isOurs = id.endsWith('.js') && !id.includes('/node_modules/');
    return isOurs ? transformWithOxc(code, id, { lang: 'jsx' }) : null;
  },
};

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: './',
  plugins: [jsxInJsFiles],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: here('reactNative.js') }],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    // The libraries' 'use client' directives mean nothing in a plain bundle.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
