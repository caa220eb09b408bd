/** The records as the API speaks them and as the phone holds them. */

/** `Date.toISOString()` form, so that instants compare as strings. */
export type Instant = string;
/** A calendar date, `YYYY-MM-DD`, in the shop's zone. */
export type Day = string;
/** A decimal string with the currency's decimals, such as `16.00`. */
export type Amount = string;

export const ROLES = ['owner', 'barber'] as const;
export type Role = (typeof ROLES)[number];

export const STATUSES = [
  'booked',
  'confirmed',
  'checked_in',
  'completed',
  'no_show',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

export const METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type Method = (typeof METHODS)[number];

export type HourCycle = 'h12' | 'h23';

/** `HH:mm` both; a close at or before its open is on the next day. */
export interface OpenPeriod {
  open: string;
  close: string;
}
/** 0 is Sunday. */
export type Weekday = '0' | '1' | '2' | '3' | '4' | '5' | '6';
export type WeeklyHours = Partial<Record<Weekday, OpenPeriod[]>>;

export interface Shop {
  id: string;
  name: string;
  timeZone: string;
  currency: string;
  country: string | null;
  hourCycle: HourCycle;
  openingHours: WeeklyHours;
  reminderLeadHours: number;
  confirmTemplate: string;
  reminderTemplate: string;
  cancelTemplate: string;
  createdAt: Instant;
  updatedAt: Instant;
}

interface ShopOwned {
  id: string;
  shopId: string;
  updatedAt: Instant;
}

export interface Member extends ShopOwned {
  /** Null once the account is deleted. */
  userId: string | null;
  displayName: string;
  role: Role;
  active: boolean;
  /** `#rrggbb`. */
  colour: string;
  /** False for an owner who does not cut hair. */
  bookable: boolean;
  /** Null for the shop's hours. */
  workingHours: WeeklyHours | null;
  createdAt: Instant;
}

export interface Invite {
  code: string;
  shopId: string;
  expiresAt: Instant;
  usedBy: string | null;
}

export interface Service extends ShopOwned {
  name: string;
  price: Amount;
  durationMin: number;
  archived: boolean;
}

/** Shop-wide over the whole history; a barber's `totalSpent` is their own. */
export interface ClientFigures {
  completed: number;
  noShow: number;
  cancelled: number;
  /** The start of the latest completed appointment. */
  lastVisit: Instant | null;
  averageRating: number | null;
  ratingCount: number;
  totalSpent: Amount;
  /** The services of that latest visit. */
  lastServiceIds: string[];
  /** The usual gap between visits, or null before the second one. */
  usualWeeks: number | null;
}

export interface Client extends ShopOwned {
  name: string;
  phone: string | null;
  birthday: Day | null;
  preferences: string;
  favouriteMemberId: string | null;
  favouriteServiceIds: string[];
  deletedAt: Instant | null;
  createdAt: Instant;
  figures: ClientFigures;
}

export interface Appointment extends ShopOwned {
  clientId: string;
  memberId: string;
  serviceIds: string[];
  start: Instant;
  end: Instant;
  status: Status;
  statusChangedAt: Instant;
  /** Where undoing a check-in or a no-show leads. */
  statusBeforeArrival: 'booked' | 'confirmed';
  notes: string;
  seriesId: string | null;
  /** It arrived late and found its time taken, so it holds no slot. */
  conflict: boolean;
  reminderAt: Instant;
  reminderSent: boolean;
  /** The 15-minute alert's twin of `reminderSent`. */
  soonSent: boolean;
  confirmationSentAt: Instant | null;
  cancellationSentAt: Instant | null;
  /** "No text needed" for the text that is owed now. */
  textSkipped: boolean;
}

export interface Absence extends ShopOwned {
  /** Null closes the whole shop. */
  memberId: string | null;
  start: Instant;
  end: Instant;
  label: string;
}

export interface PaymentItem {
  serviceId: string | null;
  name: string;
  price: Amount;
}

export interface Payment extends ShopOwned {
  appointmentId: string | null;
  clientId: string | null;
  memberId: string;
  items: PaymentItem[];
  discount: Amount;
  tip: Amount;
  total: Amount;
  method: Method;
  paidAt: Instant;
  voided: boolean;
}

/** An appointment has at most one rating, which shares its id. */
export interface Rating extends ShopOwned {
  appointmentId: string;
  clientId: string;
  memberId: string;
  stars: number;
  note: string;
}

export type NotificationKind = 'reminder' | 'soon';

export interface Notification {
  id: string;
  appointmentId: string;
  kind: NotificationKind;
  title: string;
  /** The start that it announces. */
  start: Instant;
}

export interface Records {
  shops: Shop;
  members: Member;
  services: Service;
  clients: Client;
  appointments: Appointment;
  absences: Absence;
  payments: Payment;
  ratings: Rating;
  notifications: Notification;
}
export type Table = keyof Records;

export const TABLES = [
  'shops',
  'members',
  'services',
  'clients',
  'appointments',
  'absences',
  'payments',
  'ratings',
  'notifications',
] as const satisfies readonly Table[];

/** Whoever makes a change. */
export type Actor = Pick<Member, 'id' | 'role'>;
