// Part of the service worker: a tap on a reminder opens its appointment.
async function openReminder(payload) {
  const windows = await self.clients.matchAll({ type: 'window' });
  if (!windows.length) {
    const id = encodeURIComponent(payload.appointmentId);
    return self.clients.openWindow(`/app/appointment/${id}?text=reminder`);
  }
  // A message, since navigating would throw away an open form.
  for (const window of windows) window.postMessage(payload);
  return windows[0].focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openReminder(event.notification.data));
});
