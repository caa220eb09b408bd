import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { t } from '@/src/i18n';
import type { Dialog } from '@/src/lib/dialog';
import { Button } from './Button';
import { SheetBody } from './SheetBody';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export function DialogSheet({ dialog }: { dialog: Dialog }): ReactElement {
  const [closing, setClosing] = useState<{
    dialog: Dialog;
    value: string | null;
  }>();

  // iOS drops a share sheet or modal that opens while this one is closing.
  const answer = (value: string | null): void =>
    Platform.OS === 'ios'
      ? setClosing({ dialog, value })
      : dialog.settle(value);

  return (
    <SheetFrame
      visible={closing?.dialog !== dialog}
      title={dialog.title}
      onClose={() => answer(null)}
      onDismiss={() => closing?.dialog.settle(closing.value)}
    >
      <SheetBody>
        {!!dialog.message && <Text color="soft">{dialog.message}</Text>}
        {dialog.choices.map(({ value, label, kind = 'secondary' }) => (
          <Button
            key={value}
            label={label}
            kind={kind}
            onPress={() => answer(value)}
          />
        ))}
        <Button
          kind="ghost"
          label={dialog.cancelLabel ?? t('common.cancel')}
          onPress={() => answer(null)}
        />
      </SheetBody>
    </SheetFrame>
  );
}
