export const team = {
  title: 'Team',
  count_one: '{{count}} member',
  count_other: '{{count}} members',
  role: { owner: 'Owner', barber: 'Barber' },
  you: 'You',
  noClients: 'Takes no clients',
  ownHours: 'Own hours',
  alone: 'Just you so far',
  aloneHint:
    'A barber who joins sees their own bookings and earnings, and the shop’s clients.',
  invite: {
    action: 'Invite a barber',
    title: 'Invite code',
    expires: 'Works once, until {{date}}',
    steps:
      'The barber signs up, taps “Join a shop” and enters this code. Capitals don’t matter.',
    copy: 'Copy invitation',
    copied: 'Invitation copied',
    message:
      'Join {{shop}} on Barbershop: sign up at {{address}}, tap "Join a shop" and enter {{code}}.',
  },
  profile: 'Profile',
  name: 'Name',
  takesClients: 'Takes clients',
  week: 'Working hours',
  ownWeek: 'Own weekly hours',
  ownWeekHint:
    'With days off and breaks. Bookings must fit the shop’s hours too',
  setByOwner: 'The owner sets your weekly hours.',
  remove: 'Remove from the team',
  removal: {
    title: 'Remove {{name}}?',
    message:
      'Their access ends at once. Their past bookings and payments stay in your reports.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  gone: 'This barber is no longer on the team',
} as const;
