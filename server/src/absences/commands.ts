import { changeAbsence, createAbsence } from '@barbershop/rules/absences';
import type { Absence } from '@barbershop/rules/records';
import { notFound } from '@barbershop/rules/refusal';
import {
  type AbsencePatch,
  absencePatch,
  type NewAbsence,
  newAbsence,
} from '@barbershop/rules/schemas/appointments';
import { type Commands, finderOf } from '../records/commands';
import { sceneFor } from '../shops/scene';
import { recordRemoval, wasDeleted } from '../sync/removals';
import { absenceRows, toAbsence, toAbsenceRow } from './rows';

export const absenceCommands: Commands<Absence, NewAbsence, AbsencePatch> = {
  table: 'absences',
  noun: 'Absence',
  find: finderOf(absenceRows, toAbsence),
  create: {
    schema: newAbsence,
    async run(session, input, times) {
      const { db, rev, late } = session;
      // A late edit of every field looks like a create, and must not revive it.
      if (late && (await wasDeleted(session, 'absences', input.id))) {
        throw notFound('Absence');
      }
      const scene = await sceneFor(session, { members: [input.memberId] });
      const record = createAbsence(input, scene);
      await absenceRows.save(db, toAbsenceRow(record, { rev, times }));
      return { record };
    },
  },
  update: {
    schema: absencePatch,
    async run(session, current, { won, times }) {
      const { db, rev } = session;
      const members = [won.memberId ?? current.memberId];
      const scene = await sceneFor(session, { members });
      const record = changeAbsence(current, won, scene);
      await absenceRows.save(db, toAbsenceRow(record, { rev, times }));
      if (record.memberId !== current.memberId) {
        await recordRemoval(session, 'absences', current, { forOwner: false });
      }
      return { record };
    },
  },
  async remove(session, { record }) {
    await session.db
      .deleteFrom('absences')
      .where('shop_id', '=', session.shopId)
      .where('id', '=', record.id)
      .execute();
    await recordRemoval(session, 'absences', record, { forOwner: true });
  },
};
