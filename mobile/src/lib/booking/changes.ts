/** Turns a checked form into the changes that are saved together. */
import { sameIds } from '@barbershop/rules/appointments';
import type { AppointmentPatch } from '@barbershop/rules/schemas/appointments';
import { inSafeOrder } from '@barbershop/rules/series';
import { iso } from '@barbershop/rules/time';
import { differences, type Change } from '@barbershop/sync/change';
import { isMoved, type Plan, type Visit } from './plan';
import type { BookingValues, Opening } from './values';

export interface Submission {
  values: BookingValues;
  opening: Opening;
  plan: Plan;
  textSkipped: boolean;
  newId: () => string;
}

const placeOf = ({ memberId, start }: Visit) => ({
  memberId,
  start: iso(start),
});

const marksOf = (visit: Visit, textSkipped: boolean) => ({
  ...(visit.overridden && { overrideHours: true }),
  ...(textSkipped && { textSkipped }),
});

function creations(visits: Visit[], form: Submission): Change[] {
  const { id, clientId, serviceIds, notes } = form.values;
  return visits.map((visit) => ({
    table: 'appointments',
    id: visit.index === 0 ? id : form.newId(),
    create: {
      clientId: clientId ?? '',
      serviceIds,
      ...placeOf(visit),
      ...marksOf(visit, form.textSkipped),
      ...(notes && { notes }),
      ...(visits.length > 1 && { seriesId: id }),
    },
  }));
}

/** Only what was changed here, so that other phones' edits of the rest stand. */
function ownEdits({ values, opening, plan }: Submission): AppointmentPatch {
  const { initial, mode } = opening;
  const { serviceIds, notes } = values;
  return {
    ...differences(initial, { clientId: values.clientId ?? '', notes }),
    ...(!sameIds(serviceIds, initial.serviceIds) && { serviceIds }),
    ...((mode === 'move' || isMoved(values, opening)) && placeOf(plan.first)),
  };
}

function edits(visits: Visit[], form: Submission): Change[] {
  return inSafeOrder(visits).flatMap((visit) => {
    const fields = visit.index === 0 ? ownEdits(form) : placeOf(visit);
    if (!Object.keys(fields).length) return [];
    const patch = { ...fields, ...marksOf(visit, form.textSkipped) };
    return { table: 'appointments', id: visit.id ?? form.values.id, patch };
  });
}

export function changesOf(form: Submission): Change[] {
  const { values, plan, opening } = form;
  const visits = [plan.first, ...plan.later].filter(
    ({ remedy }) => remedy !== 'skip',
  );
  const bookings = (opening.mode === 'new' ? creations : edits)(visits, form);
  if (!values.newClient || !values.clientId) return bookings;
  const create = { name: values.name, phone: values.phone || null };
  return [{ table: 'clients', id: values.clientId, create }, ...bookings];
}
