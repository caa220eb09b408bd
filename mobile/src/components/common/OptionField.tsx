import { type ReactElement, useState } from 'react';
import type { LabelledProps } from './Labelled';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface Props<Value extends string> extends LabelledProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        text={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
