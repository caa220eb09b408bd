import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { t } from '@/src/i18n';
import type { ClientText } from '@/src/lib/owed-texts';
import { requestOf, requeueTexts } from '@/src/services/text-marks';

/** Still there when the barber comes back from the other app, unlike a toast. */
export function JustShared({ text }: { text: ClientText }): ReactElement {
  return (
    <Banner
      tone="good"
      icon={Check}
      text={t('texts.queue.justShared', { name: text.name })}
      action={t('texts.notSent')}
      onPress={() => void requeueTexts([requestOf(text)])}
    />
  );
}
