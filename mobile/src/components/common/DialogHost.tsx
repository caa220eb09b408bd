import type { ReactElement } from 'react';
import { useTopLayer } from '@/src/hooks/useTopLayer';
import { useDialog } from '@/src/lib/dialog';
import { DialogSheet } from './DialogSheet';

export function DialogHost({
  root = false,
}: {
  root?: boolean;
}): ReactElement | null {
  const onTop = useTopLayer('dialog', root);
  const dialog = useDialog((state) => state.current);
  return dialog && onTop ? <DialogSheet dialog={dialog} /> : null;
}
