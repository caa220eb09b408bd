/** The stated limits, for forms and server alike. */
export const LIMITS = {
  bodyBytes: 1_048_576,
  opsPerSync: 500,
  waitSeconds: 30,
  pageRows: 500,
  rangeDays: 400,
  nameLength: 80,
  noteLength: 500,
  templateLength: 500,
  passwordLength: { min: 8, max: 200 },
  durationMin: { min: 5, max: 480 },
  leadHours: { min: 1, max: 48 },
  periodsPerDay: 8,
  servicesPerBooking: 20,
  itemsPerPayment: 50,
  amountDigits: 9,
  absenceDays: 366,
  seriesVisits: 26,
  seriesWeeks: 8,
  searchWeeks: 12,
  /** Appointments, absences and payments this recent are kept on the phone. */
  cacheDays: 35,
} as const;
