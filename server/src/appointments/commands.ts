import {
  assertEditable,
  changeAppointment,
  createAppointment,
  undoAppointment,
} from '@barbershop/rules/appointments';
import { mergeFields } from '@barbershop/rules/merge';
import type { Appointment } from '@barbershop/rules/records';
import {
  type AppointmentPatch,
  appointmentPatch,
  type AppointmentUndo,
  type NewAppointment,
  newAppointment,
} from '@barbershop/rules/schemas/appointments';
import { isFinal } from '@barbershop/rules/status';
import { refreshFigures } from '../clients/figures';
import { findPaymentFor, voidPayment } from '../payments/commands';
import { removeRating } from '../ratings/commands';
import { type Commands, findVisible, type Outcome } from '../records/commands';
import { sceneFor } from '../shops/scene';
import type { Session } from '../shops/session';
import { appointmentRows, toAppointmentRow } from './rows';
import { findAppointment, saveChange } from './save';
import { claimSlot } from './slot';

export const appointmentCommands: Commands<
  Appointment,
  NewAppointment,
  AppointmentPatch
> = {
  table: 'appointments',
  noun: 'Appointment',
  find: findAppointment,
  create: {
    schema: newAppointment,
    async run(session, input, times) {
      const { db, rev } = session;
      const scene = await sceneFor(session, {
        services: input.serviceIds,
        members: [input.memberId],
        clients: [input.clientId],
      });
      const wanted = createAppointment(input, scene);
      const record = await claimSlot(
        session,
        scene,
        wanted,
        input.overrideHours,
      );
      await appointmentRows.save(db, toAppointmentRow(record, { rev, times }));
      return { record, conflict: record.conflict };
    },
  },
  update: {
    schema: appointmentPatch,
    check: assertEditable,
    async run(session, current, { won, times }) {
      const scene = await sceneFor(session, {
        services: won.serviceIds,
        members: [won.memberId ?? current.memberId],
        clients: [won.clientId],
      });
      // A text shared before the latest move cannot have named the new time.
      if (!won.sharedFor && session.at < (times.slot ?? 0)) {
        delete won.confirmationSentAt;
      }
      const { next, needsSlot } = changeAppointment(current, won, scene);
      const record = needsSlot
        ? await claimSlot(session, scene, next, won.overrideHours)
        : next;
      await saveChange(session, current, { record, times });
      if (isFinal(record.status) && !isFinal(current.status)) {
        await refreshFigures(session, [record.clientId]);
      }
      return { record, conflict: needsSlot && record.conflict };
    },
  },
};

/** Undoing a completion also voids its payment and removes its rating. */
export async function undoStatus(
  session: Session,
  id: string,
  { from }: AppointmentUndo,
): Promise<Outcome<Appointment>> {
  const found = await findVisible(session, appointmentCommands, id);
  const current = found.record;
  const record = undoAppointment(current, await sceneFor(session), from);
  const { lost, times } = mergeFields(
    'appointments',
    { undo: true },
    session.at,
    found.times,
  );
  if (lost.length > 0) return { record: current, lost };

  await saveChange(session, current, { record, times });
  if (current.status === 'completed') {
    const payment = await findPaymentFor(session, id);
    if (payment) await voidPayment(session, payment);
    await removeRating(session, id);
  }
  if (isFinal(current.status)) await refreshFigures(session, [record.clientId]);
  return { record };
}
