/**
 * The rows as stored. Instants are epoch milliseconds, amounts whole minor
 * units, and lists JSON text.
 */
import type {
  HourCycle,
  Method,
  NotificationKind,
  Role,
  Status,
  Table,
} from '@barbershop/rules/records';
import type { Kysely } from 'kysely';
import type { AccountTables } from './account-tables';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Ids come from phones, so they are unique within a shop only. */
interface Synced {
  shop_id: string;
  id: string;
  /** The shop's revision when the row last changed. */
  rev: number;
}

interface Editable {
  updated_at: number;
  /** When each field was last written. */
  field_times: string;
}

export interface ShopRow extends Editable {
  id: string;
  name: string;
  time_zone: string;
  currency: string;
  country: string | null;
  hour_cycle: HourCycle;
  opening_hours: string;
  reminder_lead_hours: number;
  confirm_template: string;
  reminder_template: string;
  cancel_template: string;
  created_at: number;
  deleted_at: number | null;
  rev: number;
  /** Raised by every write to any of the shop's rows. */
  revision: number;
  /** Removals up to this revision are forgotten, so older cursors are void. */
  oldest_revision: number;
}

export interface MemberRow extends Synced, Editable {
  user_id: string | null;
  display_name: string;
  role: Role;
  active: Flag;
  colour: string;
  bookable: Flag;
  working_hours: string | null;
  created_at: number;
}

export interface InviteRow {
  code: string;
  shop_id: string;
  expires_at: number;
  used_by: string | null;
}

export interface ServiceRow extends Synced, Editable {
  name: string;
  price: number;
  duration_min: number;
  archived: Flag;
}

/** Derived from a client's history, and rewritten whenever that changes. */
export interface FigureColumns {
  /** `ClientFigures` as the owner sees them. */
  figures: string;
  /** The amount spent with each member, by id. */
  spent_by: string;
}

export interface ClientRow extends Synced, Editable, FigureColumns {
  name: string;
  phone: string | null;
  birthday: string | null;
  preferences: string;
  favourite_member_id: string | null;
  favourite_service_ids: string;
  deleted_at: number | null;
  /** The personal fields of a deleted client have been cleared. */
  purged: Flag;
  created_at: number;
  /** Name and phone digits without case or accents. */
  search: string;
}

/**
 * Appointments are read far more than anything else, so each is kept as the API
 * sends it. The other columns repeat what is searched by. Write whole rows only.
 */
export interface AppointmentRow extends Synced, Pick<Editable, 'field_times'> {
  client_id: string;
  member_id: string;
  starts_at: number;
  ends_at: number;
  status: Status;
  conflict: Flag;
  reminder_at: number;
  reminder_sent: Flag;
  soon_sent: Flag;
  record: string;
}

export interface AbsenceRow extends Synced, Editable {
  member_id: string | null;
  starts_at: number;
  ends_at: number;
  label: string;
}

export interface PaymentRow extends Synced {
  appointment_id: string | null;
  client_id: string | null;
  member_id: string;
  items: string;
  discount: number;
  tip: number;
  total: number;
  method: Method;
  paid_at: number;
  voided: Flag;
  updated_at: number;
}

/** The items of payments that are not voided, laid out for reports. */
export interface SoldItemRow {
  shop_id: string;
  /** Empty for an item that is not one of the shop's services. */
  service_id: string;
  paid_at: number;
  payment_id: string;
  position: number;
  member_id: string;
  name: string;
  price: number;
}

export interface RatingRow extends Synced {
  client_id: string;
  member_id: string;
  stars: number;
  note: string;
  updated_at: number;
}

export interface NotificationRow extends Synced {
  appointment_id: string;
  member_id: string;
  kind: NotificationKind;
  title: string;
  starts_at: number;
}

/** A row that some members must drop from their phones. */
export interface RemovalRow {
  shop_id: string;
  rev: number;
  /** The row's table and id, as `table/id`. */
  id: `${Table}/${string}`;
  /** Null for every barber. */
  member_id: string | null;
  for_owner: Flag;
  removed_at: number;
}

/** The first result of an op that stored something. It holds no user's text. */
export interface AppliedOpRow {
  shop_id: string;
  member_id: string;
  id: string;
  result: string;
  applied_at: number;
}

export interface DeviceRow {
  user_id: string;
  push_id: string;
  platform: string;
  registered_at: number;
}

export interface Tables extends AccountTables {
  shops: ShopRow;
  members: MemberRow;
  invites: InviteRow;
  services: ServiceRow;
  clients: ClientRow;
  appointments: AppointmentRow;
  absences: AbsenceRow;
  payments: PaymentRow;
  sold_items: SoldItemRow;
  ratings: RatingRow;
  notifications: NotificationRow;
  removals: RemovalRow;
  applied_ops: AppliedOpRow;
  devices: DeviceRow;
  migrations: { version: number };
}

export type Db = Kysely<Tables>;
