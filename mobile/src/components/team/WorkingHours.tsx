import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { Text } from '@/src/components/common/Text';
import { Toggle } from '@/src/components/common/Toggle';
import { HoursEditor } from '@/src/components/hours/HoursEditor';
import { WeekTable } from '@/src/components/hours/WeekTable';
import type { MemberForm } from '@/src/hooks/team/useMemberForm';
import { useBook, useIsOwner } from '@/src/hooks/useBook';

export function WorkingHours({
  control,
}: Pick<MemberForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const { openingHours, hourCycle } = useBook((book) => book.shop);
  const { value, onChange } = useController({
    control,
    name: 'workingHours',
  }).field;
  return (
    <Section title={t('team.week')}>
      {owner ? (
        <Card>
          <Toggle
            label={t('team.ownWeek')}
            hint={t('team.ownWeekHint')}
            value={value !== null}
            onChange={(own) => onChange(own ? openingHours : null)}
          />
        </Card>
      ) : (
        <Text color="soft">{t('team.setByOwner')}</Text>
      )}
      {owner && value ? (
        <HoursEditor
          barber
          value={value}
          onChange={onChange}
          hourCycle={hourCycle}
        />
      ) : (
        <WeekTable barber value={value ?? openingHours} hourCycle={hourCycle} />
      )}
    </Section>
  );
}
