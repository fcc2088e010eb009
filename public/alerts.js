/* global self */
// Part of the service worker: a tap on an alert opens the timer, in the tab that is open if there is one.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      tab?.postMessage({ tappedAlert: event.notification.tag });
      return tab ? tab.focus() : self.clients.openWindow('/timer');
    }),
  );
});
