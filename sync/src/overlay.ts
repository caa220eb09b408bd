/** Lays changes over the server's rows, with the rules that the server will run. */
import { changeAbsence, createAbsence } from '@barbershop/rules/absences';
import { assertMayWrite } from '@barbershop/rules/access';
import {
  changeAppointment,
  createAppointment,
  undoAppointment,
} from '@barbershop/rules/appointments';
import { assertSlotFree } from '@barbershop/rules/availability';
import {
  changeClient,
  createClient,
  maskDeleted,
} from '@barbershop/rules/clients';
import { createCharge } from '@barbershop/rules/payments';
import type { Appointment, Payment, Table } from '@barbershop/rules/records';
import { notFound, refusalOf } from '@barbershop/rules/refusal';
import { patched, touched, type Scene } from '@barbershop/rules/scene';
import { changeService, createService } from '@barbershop/rules/services';
import { iso, spanOf } from '@barbershop/rules/time';
import { Draft, diaryOf, type Tables } from './book';
import { fieldsOf, type Change, type Stamped } from './change';
import { putAppointment, putPayment, setRating } from './figures';

type ChangeTo<T extends Table> = Change & { table: T };

function found<Row>(row: Row | undefined): Row {
  if (!row) throw notFound('Record');
  return row;
}

function paymentFor(draft: Draft, appointmentId: string): Payment | undefined {
  for (const payment of draft.tables.payments.values()) {
    if (payment.appointmentId === appointmentId && !payment.voided)
      return payment;
  }
  return undefined;
}

function voidPayment(
  draft: Draft,
  payment: Payment | undefined,
  scene: Scene,
): void {
  if (!payment || payment.voided) return;
  const voided = {
    ...payment,
    voided: true,
    updatedAt: touched(payment, scene),
  };
  putPayment(draft, voided, scene.shop.currency);
}

/** A saved change stays drawn whatever has taken its slot: the server rules on it. */
function checkSlot(
  draft: Draft,
  booking: Appointment,
  scene: Scene,
  override?: boolean,
): void {
  if (scene.late) return;
  const member = found(draft.tables.members.get(booking.memberId));
  const book = { ...draft.tables, shop: scene.shop };
  assertSlotFree(diaryOf(book, member, spanOf(booking)), booking, override);
}

function layAppointment(
  draft: Draft,
  change: ChangeTo<'appointments'>,
  scene: Scene,
): void {
  if ('create' in change) {
    const booking = createAppointment(
      { ...change.create, id: change.id },
      scene,
    );
    checkSlot(draft, booking, scene, change.create.overrideHours);
    return putAppointment(draft, booking);
  }
  const current = found(draft.tables.appointments.get(change.id));
  if ('patch' in change) {
    const { next, needsSlot } = changeAppointment(current, change.patch, scene);
    if (needsSlot) checkSlot(draft, next, scene, change.patch.overrideHours);
    return putAppointment(draft, next);
  }
  putAppointment(draft, undoAppointment(current, scene, change.undo));
  if (current.status === 'completed') {
    voidPayment(draft, paymentFor(draft, current.id), scene);
    setRating(draft, current.id, null);
  }
}

function layPayment(
  draft: Draft,
  change: ChangeTo<'payments'>,
  scene: Scene,
): void {
  if ('patch' in change) {
    return voidPayment(
      draft,
      found(draft.tables.payments.get(change.id)),
      scene,
    );
  }
  const booking = draft.tables.appointments.get(
    change.create.appointmentId ?? '',
  );
  const { payment, appointment, rating } = createCharge(
    { ...change.create, id: change.id },
    {
      appointment: booking,
      paid: !!booking && !!paymentFor(draft, booking.id),
    },
    scene,
  );
  putPayment(draft, payment, scene.shop.currency);
  if (appointment) putAppointment(draft, appointment);
  if (rating) setRating(draft, rating.id, rating);
}

function layRemoval(draft: Draft, { table, id }: Change, scene: Scene): void {
  if (table === 'clients') {
    const client = found(draft.tables.clients.get(id));
    draft.put(table, maskDeleted({ ...client, deletedAt: iso(scene.at) }));
  } else if (table === 'members') {
    draft.put(table, { ...found(draft.tables.members.get(id)), active: false });
  } else {
    draft.remove(table, id);
  }
}

function lay(draft: Draft, change: Change, scene: Scene): void {
  const { tables } = draft;
  const { id } = change;
  const current = tables[change.table].get(id);
  // The server's copy can reach the cache before the op has left the outbox.
  if ('create' in change && current) return;
  const op = 'remove' in change ? 'delete' : 'upsert';
  assertMayWrite(scene.actor, change.table, op, fieldsOf(change), current);
  if ('remove' in change) return layRemoval(draft, change, scene);

  switch (change.table) {
    case 'appointments':
      return layAppointment(draft, change, scene);
    case 'payments':
      return layPayment(draft, change, scene);
    case 'clients':
      return draft.put(
        'clients',
        'create' in change
          ? createClient({ ...change.create, id }, scene)
          : maskDeleted(
              changeClient(found(tables.clients.get(id)), change.patch, scene),
            ),
      );
    case 'services':
      return draft.put(
        'services',
        'create' in change
          ? createService({ ...change.create, id }, scene)
          : changeService(found(tables.services.get(id)), change.patch, scene),
      );
    case 'absences':
      return draft.put(
        'absences',
        'create' in change
          ? createAbsence({ ...change.create, id }, scene)
          : changeAbsence(found(tables.absences.get(id)), change.patch, scene),
      );
    case 'members': {
      const member = found(tables.members.get(id));
      return draft.put(
        'members',
        patched(member, { ...change.patch, updatedAt: touched(member, scene) }),
      );
    }
    case 'shops':
      return draft.put(
        'shops',
        patched(scene.shop, {
          ...change.patch,
          updatedAt: touched(scene.shop, scene),
        }),
      );
  }
}

function sceneOf(
  { tables }: Draft,
  memberId: string,
  at: number,
  late: boolean,
): Scene {
  const actor = found(tables.members.get(memberId));
  return {
    shop: found(tables.shops.get(actor.shopId)),
    actor,
    now: at,
    at,
    late,
    service: (id) => tables.services.get(id),
    member: (id) => tables.members.get(id),
    client: (id) => tables.clients.get(id),
  };
}

/** What a screen shows. A change that no longer fits is left out until the server refuses it. */
export function overlay(
  base: Tables,
  memberId: string,
  pending: Stamped[],
): Tables {
  const draft = new Draft(base);
  for (const { change, at } of pending) {
    refusalOf(() =>
      lay(draft, change, sceneOf(draft, memberId, Date.parse(at), true)),
    );
  }
  return draft.tables;
}

/** Times each change, and throws the first refusal that the rules have for them. */
export function checkAndStamp(
  view: Tables,
  memberId: string,
  changes: Change[],
  now: number,
): Omit<Stamped, 'opId'>[] {
  const draft = new Draft(view);
  return changes.map((change) => {
    const edited = draft.tables[change.table].get(change.id);
    const at = Math.max(now, edited ? Date.parse(edited.updatedAt) + 1 : 0);
    lay(draft, change, { ...sceneOf(draft, memberId, at, false), now });
    return { change, at: iso(at) };
  });
}
