import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AffectedList } from '@/src/components/absences/AffectedList';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { useAffected } from '@/src/hooks/absences/useAffected';
import { seeOff, useLeaver } from '@/src/hooks/absences/useLeaver';
import type { AffectedFilter } from '@/src/lib/affected';
import { goBack } from '@/src/lib/navigation';

export function AffectedScreen(): ReactElement {
  const { t } = useTranslation();
  const { absenceId, clientId, memberId, leaving } =
    useLocalSearchParams<Partial<Record<keyof AffectedFilter, string>>>();
  const filter = { absenceId, clientId, memberId, leaving: leaving === '1' };
  const affected = useAffected(filter);
  const leaver = useLeaver(filter);
  const { items, open, texts } = affected;
  const sendTexts = t('absences.affected.sendTexts', { count: texts });

  const footer = leaver ? (
    <>
      {texts > 0 && (
        <Button
          small
          kind="secondary"
          icon={Send}
          label={sendTexts}
          onPress={() => router.navigate('/texts')}
        />
      )}
      <Button
        kind="danger"
        label={t(`absences.leaving.${leaver.table}.action`, {
          name: leaver.name,
        })}
        onPress={() => void seeOff(leaver, open)}
      />
    </>
  ) : texts > 0 ? (
    <Button
      icon={Send}
      label={sendTexts}
      onPress={() => router[open.length ? 'navigate' : 'replace']('/texts')}
    />
  ) : (
    <Button
      kind={open.length ? 'secondary' : 'primary'}
      label={t('common.done')}
      onPress={goBack}
    />
  );

  return (
    <Screen
      back
      scroll={!items.length}
      title={t('absences.affected.title')}
      subtitle={
        open.length
          ? t('absences.affected.left', { count: open.length })
          : undefined
      }
      footer={footer}
    >
      {items.length ? (
        <AffectedList
          affected={affected}
          filter={filter}
          intro={
            leaver
              ? t(`absences.leaving.${leaver.table}.intro`, {
                  name: leaver.name,
                })
              : t('absences.affected.intro')
          }
        />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title={t('absences.affected.emptyTitle')}
          message={t('absences.affected.emptyMessage')}
        />
      )}
    </Screen>
  );
}
