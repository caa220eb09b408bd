import { formatDay } from '@barbershop/rules/dates';
import type { Client } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { Text } from '@/src/components/common/Text';
import { Fact } from '@/src/components/common/Fact';
import { t } from '@/src/i18n';
import { NOTHING } from '@/src/lib/figures';
import { barberName, serviceNames } from '@/src/lib/lookups';

interface Props {
  book: Book;
  client: Client;
}

export function ClientPreferences({ book, client }: Props): ReactElement {
  const { preferences, birthday, favouriteMemberId } = client;
  return (
    <Section title={t('clients.form.preferences')}>
      <Card>
        {!!preferences && <Text variant="item">{preferences}</Text>}
        <Fact
          label={t('clients.form.favouriteBarber')}
          value={
            favouriteMemberId ? barberName(book, favouriteMemberId) : NOTHING
          }
        />
        <Fact
          label={t('clients.form.favouriteServices')}
          value={serviceNames(book, client.favouriteServiceIds) || NOTHING}
        />
        <Fact
          label={t('clients.form.birthday')}
          value={birthday ? formatDay(birthday, 'd MMMM yyyy') : NOTHING}
        />
      </Card>
    </Section>
  );
}
