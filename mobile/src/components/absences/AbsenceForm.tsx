import type { Absence } from '@barbershop/rules/records';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Screen } from '@/src/components/common/Screen';
import {
  useAbsenceForm,
  type AbsenceHints,
} from '@/src/hooks/absences/useAbsenceForm';
import { useIsOwner } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { PeriodField } from './PeriodField';
import { ReasonField } from './ReasonField';
import { WhoField } from './WhoField';

interface Props {
  absence: Absence | undefined;
  hints: AbsenceHints;
}

export function AbsenceForm({ absence, hints }: Props): ReactElement {
  const owner = useIsOwner();
  const { control, effect, submit, remove } = useAbsenceForm(absence, hints);
  return (
    <Screen
      back
      title={t(absence ? 'absences.edit' : 'absences.add')}
      actions={
        absence && (
          <IconButton
            icon={Trash2}
            label={t('absences.delete')}
            onPress={remove}
          />
        )
      }
      summary={{ label: effect }}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      {owner && <WhoField control={control} />}
      <PeriodField control={control} />
      <ReasonField control={control} />
    </Screen>
  );
}
