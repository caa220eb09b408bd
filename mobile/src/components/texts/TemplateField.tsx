import { PLACEHOLDERS, type TemplateName } from '@barbershop/rules/messages';
import { template } from '@barbershop/rules/schemas/shops';
import { type ReactElement, useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { Field } from '@/src/components/common/Field';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { SPACE } from '@/src/constants/theme';
import type { Templates } from '@/src/hooks/texts/useTemplateForm';
import { t } from '@/src/i18n';

interface Props {
  control: Control<Templates>;
  name: TemplateName;
  label: string;
}

interface Selection {
  start: number;
  end: number;
}

const ENDS_A_WORD = /[\p{L}\p{N}}]$/u;

export function TemplateField({ control, name, label }: Props): ReactElement {
  const {
    field: { value, onChange, onBlur },
  } = useController({ control, name });
  const selected = useRef<Selection>(null);
  /** Set only to place the caret after an insertion. */
  const [caret, setCaret] = useState<Selection>();

  const insert = (placeholder: string): void => {
    const before = value.slice(0, selected.current?.start);
    const after = value.slice(selected.current?.end ?? value.length);
    const head = before + (ENDS_A_WORD.test(before) ? ' ' : '') + placeholder;
    selected.current = { start: head.length, end: head.length };
    setCaret(selected.current);
    onChange(head + after);
  };

  return (
    <>
      <Field
        multiline
        hideLabel
        numberOfLines={4}
        label={label}
        value={value}
        selection={caret}
        error={template.safeParse(value).error?.issues[0]?.message}
        onBlur={onBlur}
        onChangeText={(typed) => {
          setCaret(undefined);
          onChange(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setCaret(undefined);
        }}
      />
      <Section title={t('texts.templates.insert')}>
        <Row wrap gap={6}>
          {PLACEHOLDERS.map((known) => (
            <Chip
              key={known}
              label={known}
              aria-label={t('texts.templates.insertOne', {
                placeholder: `{${known}}`,
              })}
              onPress={() => insert(`{${known}}`)}
              style={styles.chip}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
