export const reports = {
  wholeShop: 'Whole shop',
  ownWork: 'Your own work',
  periods: 'Period',
  period: { day: 'Day', week: 'Week', month: 'Month', year: 'Year' },
  current: {
    day: 'Today',
    week: 'This week',
    month: 'This month',
    year: 'This year',
  },
  previous: 'Previous {{period}}',
  next: 'Next {{period}}',
  backTo: {
    day: 'Back to today',
    week: 'Back to this week',
    month: 'Back to this month',
    year: 'Back to this year',
  },
  earnings: 'Earnings',
  updating: 'Earnings, updating…',
  number: '{{count, number}}',
  chart: 'Earnings chart',
  best: 'Best: {{name}} · {{earnings}}',
  bar: '{{name}} · {{earnings}}',
  noPayments: 'No payments in this period',
  appointments: 'Appointments',
  noShowRate: 'No-show rate',
  topServices: 'Top services',
  byBarber: 'By barber',
  sold: '{{count, number}} sold',
  pending_one:
    '{{count}} payment change on this phone is not in these figures yet',
  pending_other:
    '{{count}} payment changes on this phone are not in these figures yet',
  offline: 'This report needs a connection',
  offlineHint:
    'The phone keeps the last {{days}} days. Anything older comes from the server.',
} as const;
