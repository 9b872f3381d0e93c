/**
 * The manifest, and a service worker that stores every file of the site.
 */

import { VitePWA } from 'vite-plugin-pwa';

const icon = (size, purpose) => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

export default VitePWA({
  // A new worker waits until every window of the old one has closed, and nothing hurries it.
  registerType: 'prompt',
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    name: 'Spades Score',
    short_name: 'Spades Score',
    display: 'standalone',
    theme_color: '#FAFBFC',
    background_color: '#1D1D41',
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
  workbox: {
    globPatterns: ['**/*'],
    globIgnores: ['manifest.webmanifest'],
    // So that a first visit, too, can lose its connection before it has opened every screen.
    clientsClaim: true,
    // The app is one page. Others in its folder are not ours to answer for.
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
  },
});
