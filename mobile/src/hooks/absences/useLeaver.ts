import type { Appointment } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { router } from 'expo-router';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import type { AffectedFilter } from '@/src/lib/affected';
import { choose, type Choice } from '@/src/lib/dialog';
import { toast } from '@/src/lib/toast';
import { cancellation, saveOrExplain } from '@/src/services/appointments';

/** The barber about to be removed, or the client about to be deleted. */
export interface Leaver {
  table: 'members' | 'clients';
  id: string;
  name: string;
}

function leaverIn(book: Book, filter: AffectedFilter): Leaver | undefined {
  if (!filter.leaving) return undefined;
  const client = book.clients.get(filter.clientId ?? '');
  if (client && !client.deletedAt)
    return { table: 'clients', id: client.id, name: client.name };
  const member = book.members.get(filter.memberId ?? '');
  if (member?.active && member.role !== 'owner' && book.me.role === 'owner')
    return { table: 'members', id: member.id, name: member.displayName };
  return undefined;
}

export const useLeaver = (filter: AffectedFilter): Leaver | undefined =>
  leaverIn(
    useBook((whole) => whole),
    filter,
  );

/** Asks what becomes of the bookings still `open`, then removes the person. */
export async function seeOff(
  { table, id, name }: Leaver,
  open: Appointment[],
): Promise<void> {
  const choices: Choice<'cancel' | 'keep'>[] = open.length
    ? [
        {
          value: 'cancel',
          label: t(`absences.leaving.${table}.cancelAnd`, {
            count: open.length,
          }),
          kind: 'danger',
        },
        { value: 'keep', label: t(`absences.leaving.${table}.keepAnd`) },
      ]
    : [
        {
          value: 'keep',
          label: t(`absences.leaving.${table}.confirm`),
          kind: 'danger',
        },
      ];
  const answer = await choose({
    title: t(`absences.leaving.${table}.title`, { name }),
    message: t(`absences.leaving.${table}.message`),
    cancelLabel: t('absences.affected.keepThem'),
    choices,
  });
  if (!answer) return;
  const cancelled = answer === 'cancel' ? open : [];
  const saved = await saveOrExplain([
    ...cancelled.map((booking) => cancellation(booking)),
    { table, id, remove: true },
  ]);
  if (!saved) return;
  toast(t(`absences.leaving.${table}.done`, { name }));
  if (table === 'members') router.dismissTo('/team');
  else router.dismissAll();
}
