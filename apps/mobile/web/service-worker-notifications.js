// Shows Web Push messages, and passes clicks on notifications to the app, which has the database.
const RESPONSE_CACHE_NAME = 'notification-responses';

/** Stores the response first, so it waits for a tab that is still loading or not open. */
async function forwardResponse(response) {
  const cache = await caches.open(RESPONSE_CACHE_NAME);
  await cache.put(`/${crypto.randomUUID()}`, Response.json(response));

  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (client === undefined) {
    await self.clients.openWindow('/');
    return;
  }
  client.postMessage('response');
  if (response.action === 'open') {
    await client.focus();
  }
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    forwardResponse({ notificationId: event.notification.tag, action: event.action || 'open' }),
  );
});

self.addEventListener('push', (event) => {
  const { id, title, body } = event.data.json();
  event.waitUntil(self.registration.showNotification(title, { tag: id, body, icon: '/favicon.ico' }));
});
