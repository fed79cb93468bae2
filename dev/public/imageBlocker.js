// A service worker that fails image requests while the preview's network switch is not "online".
// The preview registers it again, with the new value in its URL, on each change.
const isOnline = new URL(self.location.href).searchParams.get('network') === 'online';

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

if (!isOnline) {
  self.addEventListener('fetch', (event) => {
    const { destination, url } = event.request;
    const isBundledAsset = new URL(url).origin === self.location.origin;
    if (destination === 'image' && !isBundledAsset) event.respondWith(Response.error());
  });
}
