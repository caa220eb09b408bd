import type { Amount } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Section } from '@/src/components/common/Section';
import { useFormat } from '@/src/hooks/useFormat';

interface Props {
  title: string;
  rows: { name: string; detail: string; earnings: Amount }[];
}

export function Ranking({ title, rows }: Props): ReactElement | null {
  const format = useFormat();
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Card flush role="list" aria-label={title}>
        {rows.map(({ name, detail, earnings }, place) => (
          <ListRow
            key={place}
            role="listitem"
            accessible
            title={name}
            subtitle={detail}
            value={format.money(earnings)}
          />
        ))}
      </Card>
    </Section>
  );
}
