/* global ENTRIES, INTEGRITY_BY_URL -- scripts/tasks/service-worker.ts defines them. */
import { cacheNames, clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, getCacheKeyForURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

clientsClaim();
precacheAndRoute(ENTRIES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

/** Workbox stores the app only as it installs. A file of another release fails its check, and is left to that release's worker. */
async function restore() {
  const cache = await caches.open(cacheNames.precache);
  const stored = new Set((await cache.keys()).map(({ url }) => url));
  for (const [url, integrity] of Object.entries(INTEGRITY_BY_URL)) {
    const key = getCacheKeyForURL(url);
    if (!stored.has(key)) await cache.put(key, await fetch(url, { integrity }));
  }
}

self.addEventListener('message', (event) => {
  if (event.data?.type === 'SKIP_WAITING') self.skipWaiting();
  // After a failure, the next launch asks again.
  if (event.data?.type === 'RESTORE') event.waitUntil(restore().catch(() => undefined));
});
