import { t } from '@/src/i18n';
import { changesOf } from '@/src/lib/booking/changes';
import type { Plan } from '@/src/lib/booking/plan';
import { catchSecondTap } from '@/src/lib/booking/second-tap';
import type { BookingValues } from '@/src/lib/booking/values';
import { formatFor } from '@/src/lib/format';
import { haptics } from '@/src/lib/haptics';
import { goBack, returnToAgenda } from '@/src/lib/navigation';
import { toast } from '@/src/lib/toast';
import { bringBack, type Draft } from '@/src/services/booking-draft';
import { currentBook, newId, save } from '@/src/services/device';
import { offerText } from '@/src/services/texts';
import { showInAgenda } from '@/src/store/useAgenda';

function openAgendaAt({ start, memberId }: BookingValues): void {
  showInAgenda(start, memberId);
  returnToAgenda();
}

/** Booking weeks ahead happens at the chair, so the barber stays on today. */
function leaveForm({ route, opening, values }: Draft, plan: Plan): void {
  if (route.pathname === '/book-again') {
    const format = formatFor(currentBook().shop);
    const [date, time] = [format.date(values.start), format.time(values.start)];
    goBack();
    toast(t('booking.booked', { date, time }), {
      action: { label: t('booking.show'), onPress: () => openAgendaAt(values) },
    });
  } else if (opening.mode === 'new') {
    openAgendaAt(values);
  } else {
    if (plan.needsText) showInAgenda(values.start, values.memberId);
    goBack();
  }
}

interface Booking {
  /** As typed, for the form to come back with. */
  draft: Draft;
  clean: BookingValues;
  plan: Plan;
  textSkipped: boolean;
  /** Runs a navigation past the form's own guard. */
  leave: (navigate: () => void) => void;
}

/**
 * Stores the booking and leaves the form at once. The server's verdict then
 * opens the text, or brings the form back. It throws if nothing was stored.
 */
export async function saveBooking(booking: Booking): Promise<void> {
  const { draft, clean: values, plan, textSkipped } = booking;
  const { opening } = draft;
  const memberId = currentBook().me.id;
  const changes = changesOf({ values, opening, plan, textSkipped, newId });
  const saved = await save(changes, {
    awaitVerdict: true,
    onShown() {
      haptics.success();
      catchSecondTap();
      booking.leave(() => leaveForm(draft, plan));
    },
  });

  const refusal = await saved.verdict;
  if (refusal) {
    haptics.refuse();
    bringBack(memberId, draft, refusal);
  } else if (plan.needsText && !textSkipped) {
    const visits = changes.filter(({ table }) => table === 'appointments');
    offerText({
      kind: 'confirmation',
      appointmentIds: visits.map(({ id }) => id),
    });
  }
}
