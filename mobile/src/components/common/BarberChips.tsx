import type { Member } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Row } from './Row';

interface Props {
  label: string;
  barbers: Member[];
  value: string | null;
  onChange: (memberId: string | null) => void;
  /** Adds a first chip, for no barber in particular. */
  noneLabel?: string;
}

export function BarberChips({
  label,
  barbers,
  value,
  onChange,
  noneLabel,
}: Props): ReactElement {
  const choices = noneLabel
    ? [{ id: null, displayName: noneLabel }, ...barbers]
    : barbers;
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map(({ id, displayName }) => (
        <Chip
          key={id}
          role="radio"
          label={displayName}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Row>
  );
}
