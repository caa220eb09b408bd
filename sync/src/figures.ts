/** Keeps a client's figures in step with changes that the server has yet to count. */
import { negate, sumAmounts } from '@barbershop/rules/money';
import type {
  Appointment,
  ClientFigures,
  Payment,
  Rating,
  Status,
} from '@barbershop/rules/records';
import type { Draft } from './book';

const COUNTED: Partial<Record<Status, 'completed' | 'noShow' | 'cancelled'>> = {
  completed: 'completed',
  no_show: 'noShow',
  cancelled: 'cancelled',
};

function adjust(
  draft: Draft,
  clientId: string | null,
  change: (figures: ClientFigures) => Partial<ClientFigures>,
): void {
  const client = clientId ? draft.tables.clients.get(clientId) : undefined;
  if (!client) return;
  draft.put('clients', {
    ...client,
    figures: { ...client.figures, ...change(client.figures) },
  });
}

export function putAppointment(draft: Draft, next: Appointment): void {
  const before = draft.tables.appointments.get(next.id);
  draft.put('appointments', next);
  const [left, entered] = [
    before && COUNTED[before.status],
    COUNTED[next.status],
  ];
  if (left === entered) return;
  adjust(draft, next.clientId, (figures) => ({
    ...(left && { [left]: figures[left] - 1 }),
    ...(entered && { [entered]: figures[entered] + 1 }),
    ...(entered === 'completed' &&
      next.start > (figures.lastVisit ?? '') && {
        lastVisit: next.start,
        lastServiceIds: next.serviceIds,
      }),
  }));
}

/** A new payment, or one that has just been voided. */
export function putPayment(
  draft: Draft,
  payment: Payment,
  currency: string,
): void {
  draft.put('payments', payment);
  const change = payment.voided ? negate(payment.total) : payment.total;
  adjust(draft, payment.clientId, ({ totalSpent }) => ({
    totalSpent: sumAmounts([totalSpent, change], currency),
  }));
}

function countRating(draft: Draft, rating: Rating, sign: 1 | -1): void {
  adjust(draft, rating.clientId, ({ averageRating, ratingCount }) => {
    const count = ratingCount + sign;
    const stars = (averageRating ?? 0) * ratingCount + sign * rating.stars;
    return {
      ratingCount: count,
      averageRating: count > 0 ? stars / count : null,
    };
  });
}

export function setRating(
  draft: Draft,
  appointmentId: string,
  rating: Rating | null,
): void {
  const before = draft.tables.ratings.get(appointmentId);
  if (before) countRating(draft, before, -1);
  if (rating) countRating(draft, rating, 1);
  if (rating) draft.put('ratings', rating);
  else draft.remove('ratings', appointmentId);
}
