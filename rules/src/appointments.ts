/** Making and changing appointments. Whether the slot is free is asked apart. */
import { maySee } from './access';
import type { Appointment, Instant, Shop, Status } from './records';
import { againstRule, forbidden, notFound } from './refusal';
import { patched, touched, type Scene } from './scene';
import type { AppointmentPatch, NewAppointment } from './schemas/appointments';
import {
  STATUS_WORDS,
  assertStatusMove,
  isAwaited,
  isFinal,
  statusAfterUndo,
} from './status';
import { HOUR, MINUTE, iso } from './time';

export const reminderTime = (
  start: Instant,
  shop: Pick<Shop, 'reminderLeadHours'>,
): Instant => iso(Date.parse(start) - shop.reminderLeadHours * HOUR);

export const minutesLong = (
  booking: Pick<Appointment, 'start' | 'end'>,
): number => (Date.parse(booking.end) - Date.parse(booking.start)) / MINUTE;

export const sameIds = (a: string[], b: string[]): boolean =>
  a.length === b.length && [...a].sort().join() === [...b].sort().join();

function minutesFor(ids: string[], kept: string[], scene: Scene): number {
  return ids.reduce((sum, id) => {
    const service = scene.service(id);
    if (!service) throw notFound('Service');
    if (service.archived && !scene.late && !kept.includes(id)) {
      throw againstRule('archived', 'That service is archived', 'serviceIds');
    }
    return sum + service.durationMin;
  }, 0);
}

function assertBarber(memberId: string, scene: Scene): void {
  const member = scene.member(memberId);
  if (!member || !maySee(scene.actor, { memberId })) throw notFound('Barber');
  if (!member.active) {
    throw againstRule(
      'former_barber',
      'That barber has left the shop',
      'memberId',
    );
  }
}

function assertClient(clientId: string, scene: Scene): void {
  const client = scene.client(clientId);
  if (!client || client.deletedAt) throw notFound('Client');
}

function assertMayOverride(wanted: boolean | undefined, scene: Scene): void {
  if (wanted && scene.actor.role !== 'owner') {
    throw forbidden('Only the owner can book outside working hours');
  }
}

const endOf = (start: Instant, minutes: number): Instant =>
  iso(Date.parse(start) + minutes * MINUTE);

export function createAppointment(
  input: NewAppointment & { id: string },
  scene: Scene,
): Appointment {
  assertBarber(input.memberId, scene);
  assertClient(input.clientId, scene);
  assertMayOverride(input.overrideHours, scene);
  const at = iso(scene.at);
  return {
    id: input.id,
    shopId: scene.shop.id,
    clientId: input.clientId,
    memberId: input.memberId,
    serviceIds: input.serviceIds,
    start: input.start,
    end: endOf(input.start, minutesFor(input.serviceIds, [], scene)),
    status: 'booked',
    statusChangedAt: at,
    statusBeforeArrival: 'booked',
    notes: input.notes ?? '',
    seriesId: input.seriesId ?? null,
    conflict: false,
    reminderAt: reminderTime(input.start, scene.shop),
    reminderSent: false,
    soonSent: false,
    confirmationSentAt: null,
    cancellationSentAt: null,
    textSkipped: input.textSkipped ?? false,
    updatedAt: at,
  };
}

export function withStatus(
  booking: Appointment,
  status: Status,
  scene: Scene,
): Appointment {
  const next = {
    ...booking,
    status,
    statusChangedAt: iso(scene.at),
    updatedAt: touched(booking, scene),
  };
  if (isAwaited(booking.status)) {
    next.statusBeforeArrival =
      booking.status === 'confirmed' ? 'confirmed' : 'booked';
  }
  return status === 'cancelled'
    ? { ...next, conflict: false, textSkipped: false }
    : next;
}

/** Refuses a patch that would revive or rewrite a finished appointment. */
export function assertEditable(
  current: Appointment,
  patch: AppointmentPatch,
): void {
  if (!isFinal(current.status)) return;
  const fixed = [
    'status',
    'start',
    'memberId',
    'clientId',
    'confirmationSentAt',
  ] as const;
  if (
    fixed.some(
      (key) => patch[key] !== undefined && patch[key] !== current[key],
    ) ||
    !sameIds(patch.serviceIds ?? current.serviceIds, current.serviceIds)
  ) {
    throw againstRule(
      'final',
      `This appointment was ${STATUS_WORDS[current.status]}`,
    );
  }
}

export interface AppointmentChange {
  next: Appointment;
  /** It asks for a slot, which must be checked before `next` is stored. */
  needsSlot: boolean;
}

export function changeAppointment(
  current: Appointment,
  patch: AppointmentPatch,
  scene: Scene,
): AppointmentChange {
  assertEditable(current, patch);
  assertMayOverride(patch.overrideHours, scene);
  const { clientId, memberId, serviceIds, start, notes, seriesId } = patch;
  let next = patched(current, {
    clientId,
    memberId,
    serviceIds,
    start,
    notes,
    seriesId,
    updatedAt: touched(current, scene),
  });
  const newClient = next.clientId !== current.clientId;
  const newBarber = next.memberId !== current.memberId;
  const newServices = !sameIds(next.serviceIds, current.serviceIds);
  const moved = newBarber || next.start !== current.start;
  if (newClient) assertClient(next.clientId, scene);
  if (newBarber) assertBarber(next.memberId, scene);

  next.end = endOf(
    next.start,
    newServices
      ? minutesFor(next.serviceIds, current.serviceIds, scene)
      : minutesLong(current),
  );
  if (moved || newClient) {
    next = {
      ...next,
      reminderAt: reminderTime(next.start, scene.shop),
      reminderSent: false,
      soonSent: false,
      confirmationSentAt: null,
      textSkipped: false,
    };
  }
  // Asking a conflict's own start again tries the slot, which may have come free.
  const retried =
    current.conflict && start !== undefined && !isFinal(current.status);
  const needsSlot = moved || retried || next.end !== current.end;
  if (needsSlot) next.conflict = false;

  if (patch.status && patch.status !== current.status) {
    assertStatusMove(next, patch.status, scene.now);
    next = withStatus(next, patch.status, scene);
  }
  return {
    next: withTextMarks(next, patch, current),
    needsSlot: needsSlot && next.status !== 'cancelled',
  };
}

/** A text counts as shared only while it names the booking's time and barber. */
function withTextMarks(
  next: Appointment,
  patch: AppointmentPatch,
  before: Appointment,
): Appointment {
  const { sharedFor, confirmationSentAt, cancellationSentAt, textSkipped } =
    patch;
  const outdated = sharedFor
    ? sharedFor.start !== next.start || sharedFor.memberId !== next.memberId
    : confirmationSentAt === before.confirmationSentAt;
  return patched(next, {
    cancellationSentAt,
    textSkipped,
    confirmationSentAt: outdated ? undefined : confirmationSentAt,
  });
}

/**
 * `from` is the status that the person saw, so that two undos do not add up.
 * Undoing a completion also voids the payment and removes the rating.
 */
export function undoAppointment(
  current: Appointment,
  scene: Scene,
  from?: Status,
): Appointment {
  if (from && from !== current.status) {
    throw againstRule(
      'status',
      `This appointment is now ${STATUS_WORDS[current.status]}`,
    );
  }
  return withStatus(
    current,
    statusAfterUndo(current, scene.actor, scene.now),
    scene,
  );
}
