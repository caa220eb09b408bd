import type { Notice } from '@barbershop/sync/settle';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { t } from '@/src/i18n';
import { changeWords, whenIn } from '@/src/lib/change-words';
import { haptics } from '@/src/lib/haptics';
import { clientName } from '@/src/lib/lookups';
import { toast } from '@/src/lib/toast';
import { device, onNotice } from '@/src/services/device';

function warn(message: string, label: string, onPress: () => void): void {
  haptics.refuse();
  toast(message, { error: true, action: { label, onPress } });
}

function tell(notice: Notice): void {
  const { book } = device.state;
  if (!book) return;
  if (notice.kind === 'notSaved') {
    const { change, message: why } = notice.loss;
    const { what } = changeWords(book, change);
    return warn(
      t('offline.notSaved.notice', { what, why }),
      t('offline.view'),
      () => router.navigate('/not-saved'),
    );
  }
  // A later change in the same batch may have mended it already.
  const booking = book.appointments.get(notice.appointmentId);
  if (!booking?.conflict) return;
  const message = t('offline.conflicts.notice', {
    client: clientName(book, booking.clientId),
    when: whenIn(book, booking.start),
  });
  warn(message, t('offline.conflicts.fix'), () =>
    router.navigate('/conflicts'),
  );
}

/** A toast for each late change that became a conflict or was refused. */
export function useNotices(): void {
  useEffect(() => onNotice(tell), []);
}
