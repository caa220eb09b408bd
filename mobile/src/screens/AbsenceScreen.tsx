import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceForm } from '@/src/components/absences/AbsenceForm';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import type { AbsenceHints } from '@/src/hooks/absences/useAbsenceForm';
import { useBook, useIsOwner } from '@/src/hooks/useBook';

export function AbsenceScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const { id, ...hints } = useLocalSearchParams<
    AbsenceHints & { id?: string }
  >();
  const current = useBook((book) => book.absences.get(id ?? ''));
  // The form outlives the record: a deletion must not blank it as it leaves.
  const [absence, setAbsence] = useState(current);
  if (current && !absence) setAbsence(current);

  const editable = absence && (owner || absence.memberId !== null);
  if (!id || editable) return <AbsenceForm absence={absence} hints={hints} />;
  return (
    <Screen back title={t('absences.title')}>
      <EmptyState
        icon={CalendarOff}
        title={t(absence ? 'absences.ownersClosure' : 'absences.gone')}
      />
    </Screen>
  );
}
