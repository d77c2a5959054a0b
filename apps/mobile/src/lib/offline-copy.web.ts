/** Installs the service worker, asks the browser not to evict our storage, and reports a newer version. */
export async function keepOfflineCopy(onUpdateReady: (apply: () => void) => void): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  void navigator.storage.persist();
  // Without a worker (a private window, say) the app still runs online.
  const registration = await navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  if (!registration) return;
  // Its cache may have been cleared since it installed.
  registration.active?.postMessage({ type: 'RESTORE' });

  const offerUpdate = () => {
    const { waiting } = registration;
    if (!waiting || !navigator.serviceWorker.controller) return;
    onUpdateReady(() => {
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  };
  const watchInstall = () => registration.installing?.addEventListener('statechange', offerUpdate);
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();
  offerUpdate();
}
