export const reminders = {
  title: 'Reminders due',
  channel: 'Appointment reminders',
  open: 'Open',
  send: 'Remind',
  sendTo: 'Remind {{client}}',
  skip: 'No reminder needed for {{client}}',
  later: 'Show more ({{count}})',
  skipAll: 'Skip all',
  skipAllTitle_one: 'Skip this reminder?',
  skipAllTitle_other: 'Skip all {{count}} reminders?',
  skipAllMessage:
    'They leave this list. You can still send one from its appointment.',
  skipAllConfirm: 'Skip',
  today: 'Today',
  tomorrow: 'Tomorrow',
  empty: 'No reminders due',
  emptyHint_one: 'A booking shows here 1 hour before it starts.',
  emptyHint_other: 'A booking shows here {{count}} hours before it starts.',
  invite: 'Turn on reminders',
  allow: 'Turn on notifications',
  notNow: 'Not now',
  openSettings: 'Open settings',
  state: {
    granted: 'Notifications are on',
    unasked: 'Never miss a reminder',
    denied: 'Notifications are off',
  },
  hint: {
    granted:
      'One when it is time to remind a client, and one 15 minutes before they are due.',
    unasked:
      'Get a notification when it is time to remind a client, and 15 minutes before they are due.',
    denied: 'Until you allow them, reminders show only inside the app.',
  },
  closedPhone:
    'While the app is closed, it knows only the bookings it had when last open.',
  closedBrowser: 'In a browser they arrive only while the app is open.',
  exactAlarms: 'Allow on-time alerts',
  browser: {
    title: 'Allow notifications in your browser',
    steps:
      'Tap the icon beside the address, open Permissions or Site settings, and allow Notifications. If you installed the app, look under its name in your phone’s settings.',
    install:
      'This browser tab cannot show notifications. On an iPhone, tap Share, then Add to Home Screen, and open the app from there.',
  },
} as const;
