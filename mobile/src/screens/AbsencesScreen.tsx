import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceGroup } from '@/src/components/absences/AbsenceGroup';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { useAbsences } from '@/src/hooks/absences/useAbsences';

export function AbsencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { now, coming, past, misfits, reportSick } = useAbsences();
  return (
    <Screen
      back
      title={t('absences.title')}
      footer={
        <>
          <Button
            small
            kind="secondary"
            icon={Thermometer}
            label={t('absences.sickToday')}
            onPress={reportSick}
          />
          <Button
            icon={Plus}
            label={t('absences.add')}
            onPress={() => router.navigate('/absence')}
          />
        </>
      }
    >
      {misfits > 0 && (
        <Banner
          tone="warn"
          icon={TriangleAlert}
          text={t('absences.misfits', { count: misfits })}
          onPress={() => router.navigate('/affected')}
        />
      )}
      {!coming.length && (
        <EmptyState
          icon={TreePalm}
          title={t('absences.emptyTitle')}
          message={t('absences.emptyMessage')}
        />
      )}
      <AbsenceGroup
        title={t('absences.coming')}
        absences={coming}
        now={now}
        page={25}
      />
      <AbsenceGroup
        title={t('absences.past')}
        absences={past}
        now={now}
        page={5}
      />
    </Screen>
  );
}
