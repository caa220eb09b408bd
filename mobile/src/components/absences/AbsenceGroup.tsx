import type { Absence } from '@barbershop/rules/records';
import { type ReactElement, useState } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { t } from '@/src/i18n';
import { AbsenceRow } from './AbsenceRow';

interface Props {
  title: string;
  absences: Absence[];
  now: number;
  /** How many rows show at first, and come with each "Show more". */
  page: number;
}

export function AbsenceGroup({
  title,
  absences,
  now,
  page,
}: Props): ReactElement | null {
  const [shown, setShown] = useState(page);
  if (!absences.length) return null;
  return (
    <Section title={title}>
      <Card flush>
        {absences.slice(0, shown).map((absence) => (
          <AbsenceRow key={absence.id} absence={absence} now={now} />
        ))}
        {absences.length > shown && (
          <Button
            small
            kind="ghost"
            label={t('absences.showMore')}
            onPress={() => setShown(shown + page)}
          />
        )}
      </Card>
    </Section>
  );
}
