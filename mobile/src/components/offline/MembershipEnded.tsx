import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ListRow } from '@/src/components/common/ListRow';
import { Screen } from '@/src/components/common/Screen';
import { View } from '@/src/components/host/View';
import { useUnsentPayments } from '@/src/hooks/offline/useUnsentPayments';
import { t } from '@/src/i18n';

export function MembershipEnded(): ReactElement {
  const { lines, copy, forget } = useUnsentPayments();
  return (
    <Screen
      footer={
        <>
          <Button icon={Copy} label={t('offline.ended.copy')} onPress={copy} />
          <Button
            small
            kind="ghost"
            label={t('offline.ended.continue')}
            onPress={forget}
          />
        </>
      }
    >
      <View>
        <EmptyState
          icon={DoorOpen}
          title={t('offline.ended.title')}
          message={t('offline.ended.message', { count: lines.length })}
        />
      </View>
      <Card flush>
        {lines.map(({ what, detail }, index) => (
          <ListRow key={index} title={what} subtitle={detail} />
        ))}
      </Card>
    </Screen>
  );
}
