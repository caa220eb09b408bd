import type { Absence } from '@barbershop/rules/records';
import { spanOf } from '@barbershop/rules/time';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Avatar } from '@/src/components/common/Avatar';
import { Badge } from '@/src/components/common/Badge';
import { ListRow } from '@/src/components/common/ListRow';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { spanInWords } from '@/src/lib/absence-times';

interface Props {
  absence: Absence;
  now: number;
}

export function AbsenceRow({ absence, now }: Props): ReactElement {
  const { id, memberId, label } = absence;
  const format = useFormat();
  const editable = useIsOwner() || memberId !== null;
  const zone = useBook((book) => book.shop.timeZone);
  const member = useBook((book) => book.members.get(memberId ?? ''));
  const who = member?.displayName ?? t('absences.shopClosed');
  const span = spanOf(absence);
  const underWay = span.start <= now && now < span.end;
  return (
    <ListRow
      title={label ? `${who} · ${label}` : who}
      subtitle={spanInWords(span, zone, format)}
      icon={member ? undefined : Store}
      leading={<Avatar name={who} size={40} colour={member?.colour} />}
      trailing={
        underWay ? <Badge tone="warn" label={t('absences.now')} /> : undefined
      }
      onPress={
        editable
          ? () => router.push({ pathname: '/absence', params: { id } })
          : undefined
      }
    />
  );
}
