import { maySee } from './access';
import { LIMITS } from './limits';
import type { Absence } from './records';
import { forbidden, invalid, notFound } from './refusal';
import { patched, touched, type Scene } from './scene';
import type { AbsencePatch, NewAbsence } from './schemas/appointments';
import { DAY, iso, spanOf } from './time';

function checked(absence: Absence, scene: Scene): Absence {
  if (absence.memberId === null) {
    if (scene.actor.role !== 'owner')
      throw forbidden('Only the owner can close the shop');
  } else if (!scene.member(absence.memberId) || !maySee(scene.actor, absence)) {
    throw notFound('Barber');
  }
  const { start, end } = spanOf(absence);
  if (end <= start) throw invalid('The end must be after the start', 'end');
  if (end - start > LIMITS.absenceDays * DAY) {
    throw invalid('An absence can last a year at most', 'end');
  }
  return absence;
}

export const createAbsence = (
  { id, memberId, start, end, label }: NewAbsence & { id: string },
  scene: Scene,
): Absence =>
  checked(
    {
      id,
      shopId: scene.shop.id,
      memberId,
      start,
      end,
      label: label ?? '',
      updatedAt: iso(scene.at),
    },
    scene,
  );

export const changeAbsence = (
  current: Absence,
  { memberId, start, end, label }: AbsencePatch,
  scene: Scene,
): Absence =>
  checked(
    patched(current, {
      memberId,
      start,
      end,
      label,
      updatedAt: touched(current, scene),
    }),
    scene,
  );
