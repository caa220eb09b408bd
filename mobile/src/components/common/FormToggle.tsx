import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Toggle } from './Toggle';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FormToggle<Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <Toggle {...words} value={Boolean(value)} onChange={onChange} />;
}
