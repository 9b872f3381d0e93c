/**
 * The manifest, and a service worker that stores every file of the site.
 */

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { VitePWA } from 'vite-plugin-pwa';

const icon = (size, purpose) => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const integrityOf = (path) =>
  `sha256-${createHash('sha256').update(readFileSync(path)).digest('base64')}`;

/** The worker then fails to install unless the host has every file exactly as it was built. */
function requireWholeVersion({ workbox }) {
  const withIntegrity = (entry) => ({
    ...entry,
    integrity: integrityOf(join(workbox.globDirectory, entry.url)),
  });
  Object.assign(workbox, {
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    // The plugin would list the manifest a second time.
    additionalManifestEntries: [],
  });
}

export default VitePWA({
  // A new worker waits until the user takes it, or every window of the old one has closed.
  registerType: 'prompt',
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    name: 'Spades Score',
    short_name: 'Spades Score',
    display: 'standalone',
    theme_color: '#F5F6FA',
    background_color: '#1D1D41',
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
  integration: { beforeBuildServiceWorker: requireWholeVersion },
  workbox: {
    globPatterns: ['**/*'],
    // A worker whose second file is missing installs all the same, and stores nothing.
    inlineWorkboxRuntime: true,
    // So that a first visit, too, can lose its connection before it has opened every screen.
    clientsClaim: true,
    // The app is one page. Others in its folder are not ours to answer for.
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
  },
});
