export const settings = {
  title: 'Settings',
  ownerOnly: 'Only the owner can open this',
  saved: 'Saved',
  more: {
    shop: 'Shop',
    work: 'Day to day',
    offered_one: '{{count}} on offer',
    offered_other: '{{count}} on offer',
    timeOff: 'Time off',
    timeOffHint: 'Absences and closures',
    texts: 'Texts to send',
    textsHint: 'Confirmations not yet shared',
    settingsHint: 'Profile, texts, notifications, account',
  },
  shop: 'Shop settings',
  shopHint: 'Name, hours, currency, reminders',
  texts: 'Message templates',
  textsHint: 'Wording, and how texts are sent',
  account: 'Account',
  signOut: {
    action: 'Sign out',
    title_one: '{{count}} change is not on the server yet',
    title_other: '{{count}} changes are not on the server yet',
    message:
      'Unsent changes stay on this phone and are sent when you sign in here again. Until then nobody else sees them.',
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  erase: {
    data: 'Delete my data',
    account: 'Delete my account',
    owner:
      'This deletes {{shop}} with all its clients, bookings and payments, and ends every barber’s access at once. Backups are gone within 30 days. It cannot be undone.',
    barber:
      'This deletes your account and takes you off {{shop}}. The shop keeps its past bookings and payments, under “Former barber”. It cannot be undone.',
    noShop: 'This deletes the sign-in {{email}}. It cannot be undone.',
    typeName: 'Type the shop name',
    accountToo: 'Delete my sign-in too',
    accountTooHint: 'Keep it to start or join another shop',
    confirm: 'Delete for good',
    done: 'Your data has been deleted',
  },
} as const;
