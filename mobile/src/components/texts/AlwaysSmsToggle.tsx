import type { ReactElement } from 'react';
import { Toggle } from '@/src/components/common/Toggle';
import { t } from '@/src/i18n';
import { toastError } from '@/src/lib/toast';
import { setAlwaysSms, useTexts } from '@/src/store/useTexts';

export function AlwaysSmsToggle(): ReactElement {
  const alwaysSms = useTexts((state) => state.alwaysSms);
  return (
    <Toggle
      label={t('texts.alwaysSms')}
      hint={t('texts.alwaysSmsHint')}
      value={alwaysSms}
      onChange={(on) => void setAlwaysSms(on).catch(toastError)}
    />
  );
}
