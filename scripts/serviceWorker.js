import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// Workbox copies the source of these two into the worker.
const isAppLink = ({ request, url }) => request.mode === 'navigate' && !/^\/(health|\.well-known)/.test(url.pathname);

/** The app opens from the cache at once. A reload asks the server first, so it brings the latest build. */
async function openPage({ request }) {
  const isReload = ['reload', 'no-cache'].includes(request.cache);
  const latest = isReload && (await fetch('/index.html', { signal: AbortSignal.timeout(3000) }).catch(() => null));
  return latest?.ok
    ? latest
    : ((await globalThis.caches.match('/index.html', { ignoreSearch: true })) ?? fetch(request));
}

/** Writes the sw.js that keeps every file of the built web app in `folder` for use offline. */
export const writeServiceWorker = (folder) =>
  generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,ico,webmanifest}'],
    // The default leaves out node_modules, and the icon font's path runs through it.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\.\w+$/,
    swDest: join(folder, 'sw.js'),
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    importScripts: ['alerts.js'],
    directoryIndex: null,
    runtimeCaching: [{ urlPattern: isAppLink, handler: openPage }],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
