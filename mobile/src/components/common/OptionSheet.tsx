import { fold } from '@barbershop/rules/search';
import { type ReactElement, useState } from 'react';
import { t } from '@/src/i18n';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const SEARCH_FROM = 9;
const MOST_SHOWN = 40;

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const words = fold(query).split(' ');
  const matches = options.filter((option) => {
    const text = fold(`${option.label} ${option.detail ?? ''}`);
    return words.every((word) => text.includes(word));
  });
  if (searchable)
    matches.sort(
      (a, b) => Number(b.value === value) - Number(a.value === value),
    );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={searchable}
      pinned={
        searchable && (
          <SearchField
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      {matches.length > 0 ? (
        <Card flush role="radiogroup" aria-label={title}>
          {matches.slice(0, MOST_SHOWN).map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.detail}
              selected={option.value === value}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
            />
          ))}
        </Card>
      ) : (
        <Text color="soft" center>
          {t('common.noMatches')}
        </Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text color="soft" center>
          {t('common.moreMatches', { count: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
