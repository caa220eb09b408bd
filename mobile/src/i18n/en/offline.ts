export const offline = {
  pending_one: 'Offline – {{count}} change pending',
  pending_other: 'Offline – {{count}} changes pending',
  view: 'View',
  banners: {
    texts: 'Texts to send',
    update: 'Update ready',
    updateHint: 'tap to restart',
  },
  conflicts: {
    title_one: 'Conflict',
    title_other: 'Conflicts',
    intro_one:
      'This time was taken before the booking could sync. Tap a free one to move it and text the client.',
    intro_other:
      'These times were taken before the bookings could sync. Tap a free one to move a booking and text the client.',
    notice: 'Conflict: {{client}}, {{when}} needs a new time',
    fix: 'Fix',
    free: 'This time is free again',
    keep: 'Keep this time',
    nearest: 'Nearest free times',
    noneNear: 'Nothing is free within two weeks',
    otherTime: 'Other time',
    details: 'Details',
    empty: 'No conflicts',
    emptyHint: 'Every booking has its own time.',
  },
  notSaved: {
    title: 'Not saved',
    intro_one:
      'This change was refused when it reached the shop. Make it again if it still applies.',
    intro_other:
      'These changes were refused when they reached the shop. Make them again if they still apply.',
    notice: 'Not saved: {{what}}. {{why}}',
    madeAt: 'Made {{when}}',
    dismiss: 'Dismiss',
    open: 'Open appointment',
    empty: 'Nothing was refused',
    emptyHint:
      'A change that the shop refuses stays here until you dismiss it.',
  },
  change: {
    someone: 'a client',
    book: 'Book {{client}} for {{when}}',
    move: 'Move {{client}} to {{when}}',
    editBooking: 'Edit the appointment of {{client}}',
    undo: 'Undo “{{status}}” for {{client}}',
    status: 'Mark {{client}} as “{{status}}”',
    charge: 'Charge {{client}} {{total}}',
    walkIn: 'Walk-in sale of {{total}}',
    payment: 'Payment',
    void: 'Void a payment',
    clients: {
      create: 'Add the client {{name}}',
      patch: 'Edit the client {{name}}',
      remove: 'Delete the client {{name}}',
    },
    services: {
      create: 'Add the service {{name}}',
      patch: 'Edit the service {{name}}',
      remove: 'Remove the service {{name}}',
    },
    absences: {
      create: 'Add time off {{name}}',
      patch: 'Edit time off {{name}}',
      remove: 'Remove time off {{name}}',
    },
    members: {
      create: 'Add the barber {{name}}',
      patch: 'Edit the barber {{name}}',
      remove: 'Remove the barber {{name}}',
    },
    shop: 'Change the shop’s settings',
    tip: 'Tip {{amount}}',
    discount: 'Discount {{amount}}',
  },
  ended: {
    title: 'You are no longer in this shop',
    message_one:
      'This payment never reached the shop. Pass it on to the owner: when you continue, it is erased from this device.',
    message_other:
      'These {{count}} payments never reached the shop. Pass them on to the owner: when you continue, they are erased from this device.',
    copy: 'Copy the list',
    copied: 'Copied',
    continue: 'Continue',
    confirmTitle: 'Erase the unsent payments?',
    confirmMessage: 'This device has the only record of them.',
    confirm: 'Erase and continue',
  },
  unreadable: {
    title: 'Your saved data could not be read',
    message:
      'Nothing was changed. Try again, and update the app if a newer version has been used on this device.',
    erase: 'Start afresh',
    eraseTitle: 'Erase this device’s data?',
    eraseMessage:
      'Changes that never reached the shop are lost. Everything else comes back when you sign in.',
    eraseConfirm: 'Erase',
  },
  otherTab: {
    title: 'Barbershop is open in another tab',
    message:
      'It runs in one tab at a time. Saved changes come along when you switch.',
    useHere: 'Use this tab',
  },
} as const;
