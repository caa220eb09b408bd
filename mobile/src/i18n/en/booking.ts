export const booking = {
  slotTaken: 'Slot taken',
  nearest: 'Nearest free times',
  reason: {
    overlap: 'There is another booking at that time.',
    outside_hours: 'That is outside working hours.',
    absence: 'That is during time off.',
    bookedWith: '{{barber}} has {{client}} at {{times}}.',
    closedAllDay: 'The shop is closed on {{date}}.',
    offAllDay: '{{barber}} does not work on {{date}}.',
    hours: 'Outside working hours. {{barber}} works {{times}} that day.',
    shopClosed: 'The shop is closed then{{label}}.',
    away: '{{barber}} is away then{{label}}.',
  },
} as const;
