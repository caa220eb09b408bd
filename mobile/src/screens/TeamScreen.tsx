import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { OwnerOnly } from '@/src/components/shell/OwnerOnly';
import { InviteButton } from '@/src/components/team/InviteButton';
import { MemberRow } from '@/src/components/team/MemberRow';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { teamOf } from '@/src/lib/lookups';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useBook((book) => teamOf(book.members));
  if (!useIsOwner()) return <OwnerOnly title={t('team.title')} />;
  return (
    <Screen
      back
      title={t('team.title')}
      subtitle={t('team.count', { count: team.length })}
      footer={<InviteButton />}
    >
      <Card flush>
        {team.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </Card>
      {team.length === 1 && (
        <EmptyState
          icon={UsersRound}
          title={t('team.alone')}
          message={t('team.aloneHint')}
        />
      )}
    </Screen>
  );
}
