import { slotProblem, slotTaken } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { notFound } from '@barbershop/rules/refusal';
import { spanOf, type Span } from '@barbershop/rules/time';
import { sql } from 'kysely';
import { toAbsence } from '../absences/rows';
import { type Placeholders, prepared } from '../db/prepared';
import type { LoadedScene } from '../shops/scene';
import type { Session } from '../shops/session';
import { toAppointment } from './rows';

type Wanted = Span & { shopId: string; memberId: string; id: string };

/** Slot holders never overlap each other, so only the last can be in the way. */
const readLastHolder = prepared((db, $: Placeholders<Wanted>) =>
  db
    .selectFrom('appointments')
    .select('record')
    .where('shop_id', '=', $.shopId)
    .where('member_id', '=', $.memberId)
    .where('starts_at', '<', $.end)
    .where('id', '<>', $.id)
    .where(sql<boolean>`status <> 'cancelled' and conflict = 0`)
    .orderBy('starts_at', 'desc')
    .limit(sql.lit(1)),
);

const readAbsences = prepared((db, $: Placeholders<Wanted>) =>
  db
    .selectFrom('absences')
    .selectAll()
    .where('shop_id', '=', $.shopId)
    .where('ends_at', '>', $.start)
    .where('starts_at', '<', $.end),
);

/**
 * The booking as it is to be stored. A taken slot is refused to someone who is
 * waiting, and makes a conflict of a change that arrives late.
 */
export async function claimSlot(
  { db, shopId }: Session,
  scene: LoadedScene,
  booking: Appointment,
  overrideHours?: boolean,
): Promise<Appointment> {
  const { id, memberId } = booking;
  const member = scene.member(memberId);
  if (!member) throw notFound('Barber');
  const wanted = { shopId, memberId, id, ...spanOf(booking) };
  const diary = {
    shop: scene.shop,
    member,
    appointments: (await readLastHolder(db, wanted)).map(toAppointment),
    absences: (await readAbsences(db, wanted)).map(toAbsence),
  };
  const problem = slotProblem(diary, wanted, overrideHours);
  if (problem && !scene.late) throw slotTaken(problem);
  return problem ? { ...booking, conflict: true } : booking;
}
