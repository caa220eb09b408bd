import type { SchemaDialect } from '../dialects/engine';

const EDITABLE = 'updated_at bigint not null, field_times text not null';

export function shops(dialect: SchemaDialect): string[] {
  const { key, clustered } = dialect;
  const shopId = `shop_id ${key} not null references shops`;
  const to = (table: string, column: string) =>
    `foreign key (shop_id, ${column}) references ${table} (shop_id, id)`;
  const synced = (table: string, columns: string) => [
    `create table ${table} (
      ${shopId}, id ${key} not null, rev bigint not null, ${columns},
      primary key (shop_id, id))`,
    `create index ${table}_rev on ${table} (shop_id, rev, id)`,
  ];

  return [
    `create table shops (
      id ${key} primary key,
      name text not null,
      time_zone text not null,
      currency text not null,
      country text,
      hour_cycle text not null,
      opening_hours text not null,
      reminder_lead_hours integer not null,
      confirm_template text not null,
      reminder_template text not null,
      cancel_template text not null,
      created_at bigint not null,
      deleted_at bigint,
      rev bigint not null,
      revision bigint not null,
      oldest_revision bigint not null,
      ${EDITABLE})`,

    ...synced(
      'members',
      `user_id ${key},
      display_name text not null,
      role text not null,
      active smallint not null,
      colour text not null,
      bookable smallint not null,
      working_hours text,
      created_at bigint not null,
      ${EDITABLE}`,
    ),
    'create unique index members_one_shop on members (user_id) where active = 1',
    'create index members_user on members (user_id)',

    `create table invites (
      code ${key} primary key,
      ${shopId},
      expires_at bigint not null,
      used_by ${key})`,
    'create index invites_shop on invites (shop_id)',

    ...synced(
      'services',
      `name text not null,
      price bigint not null,
      duration_min integer not null,
      archived smallint not null,
      ${EDITABLE}`,
    ),

    ...synced(
      'clients',
      `name text not null,
      phone text,
      birthday text,
      preferences text not null,
      favourite_member_id ${key},
      favourite_service_ids text not null,
      deleted_at bigint,
      purged smallint not null,
      created_at bigint not null,
      search text not null,
      figures text not null,
      spent_by text not null,
      ${EDITABLE}`,
    ),
    `create index clients_to_purge on clients (deleted_at)
      where deleted_at is not null and purged = 0`,

    ...synced(
      'appointments',
      `client_id ${key} not null,
      member_id ${key} not null,
      starts_at bigint not null,
      ends_at bigint not null check (ends_at > starts_at),
      status text not null,
      conflict smallint not null,
      reminder_at bigint not null,
      reminder_sent smallint not null,
      soon_sent smallint not null,
      field_times text not null,
      record text not null,
      ${to('clients', 'client_id')},
      ${to('members', 'member_id')}`,
    ),
    `create index appointments_start
      on appointments (shop_id, starts_at, id, ends_at)`,
    `create index appointments_member
      on appointments (shop_id, member_id, starts_at, status, conflict, ends_at)`,
    `create index appointments_client
      on appointments (shop_id, client_id, starts_at)`,
    `create index appointments_to_remind on appointments (starts_at)
      where status in ('booked', 'confirmed')`,
    ...dialect.refuseOverlap,

    ...synced(
      'absences',
      `member_id ${key},
      starts_at bigint not null,
      ends_at bigint not null check (ends_at > starts_at),
      label text not null,
      ${EDITABLE},
      ${to('members', 'member_id')}`,
    ),
    'create index absences_end on absences (shop_id, ends_at, starts_at)',

    ...synced(
      'payments',
      `appointment_id ${key},
      client_id ${key},
      member_id ${key} not null,
      items text not null,
      discount bigint not null,
      tip bigint not null,
      total bigint not null,
      method text not null,
      paid_at bigint not null,
      voided smallint not null,
      updated_at bigint not null,
      ${to('appointments', 'appointment_id')},
      ${to('clients', 'client_id')},
      ${to('members', 'member_id')}`,
    ),
    `create unique index payments_once on payments (shop_id, appointment_id)
      where voided = 0`,
    `create index payments_appointment
      on payments (shop_id, appointment_id, paid_at)`,
    'create index payments_paid on payments (shop_id, paid_at, id)',
    `create index payments_member
      on payments (shop_id, member_id, paid_at, voided, total)`,
    'create index payments_client on payments (shop_id, client_id, paid_at)',

    `create table sold_items (
      ${shopId},
      service_id ${key} not null,
      paid_at bigint not null,
      payment_id ${key} not null,
      position integer not null,
      member_id ${key} not null,
      name text not null,
      price bigint not null,
      primary key (shop_id, service_id, paid_at, payment_id, position)
    ) ${clustered}`,

    ...synced(
      'ratings',
      `client_id ${key} not null,
      member_id ${key} not null,
      stars integer not null,
      note text not null,
      updated_at bigint not null,
      ${to('appointments', 'id')}`,
    ),
    'create index ratings_client on ratings (shop_id, client_id, updated_at)',
    'create index ratings_time on ratings (shop_id, updated_at, id)',

    ...synced(
      'notifications',
      `appointment_id ${key} not null,
      member_id ${key} not null,
      kind text not null,
      title text not null,
      starts_at bigint not null,
      ${to('appointments', 'appointment_id')}`,
    ),
    `create index notifications_appointment
      on notifications (shop_id, appointment_id)`,

    `create table removals (
      ${shopId},
      rev bigint not null,
      id ${key} not null,
      member_id ${key},
      for_owner smallint not null,
      removed_at bigint not null)`,
    'create index removals_rev on removals (shop_id, rev, id)',
    'create index removals_row on removals (shop_id, id)',

    `create table applied_ops (
      ${shopId},
      member_id ${key} not null,
      id ${key} not null,
      result text not null,
      applied_at bigint not null,
      primary key (shop_id, member_id, id)
    ) ${clustered}`,

    `create table devices (
      user_id ${key} not null references users on delete cascade,
      push_id ${key} not null,
      platform text not null,
      registered_at bigint not null,
      primary key (user_id, push_id))`,
  ];
}
