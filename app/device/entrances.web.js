/** public/alerts.js passes on a tap from the service worker. */
export function onAlertTap(listener) {
  const hear = ({ data }) => data?.tappedAlert && listener({ id: data.tappedAlert });
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}

// An installed web app has the manifest's shortcuts, which are plain links.
export const setQuickActions = async () => {};
export const onQuickAction = () => () => {};
