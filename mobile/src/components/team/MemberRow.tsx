import type { Member } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/src/components/common/Avatar';
import { ListRow } from '@/src/components/common/ListRow';
import { useBook } from '@/src/hooks/useBook';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isMe = useBook((book) => book.me.id === member.id);
  const facts = [
    t(`team.role.${member.role}`),
    isMe && t('team.you'),
    member.bookable
      ? member.workingHours && t('team.ownHours')
      : t('team.noClients'),
  ];
  return (
    <ListRow
      leading={<Avatar name={member.displayName} colour={member.colour} />}
      title={member.displayName}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/team/${member.id}`)}
    />
  );
}
