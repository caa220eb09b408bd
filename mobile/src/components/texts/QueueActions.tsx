import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { clientName } from '@/src/lib/lookups';
import { goBack } from '@/src/lib/navigation';
import type { OwedText } from '@/src/lib/owed-texts';
import { sendText } from '@/src/services/texts';

interface Props {
  next: OwedText | undefined;
  onSkip: (texts: OwedText[]) => void;
}

/** The large button stays under the thumb from one text to the next. */
export function QueueActions({ next, onSkip }: Props): ReactElement {
  const name = useBook((book) => clientName(book, next?.first.clientId ?? ''));
  if (!next) return <Button label={t('common.done')} onPress={goBack} />;
  return (
    <>
      <Button
        small
        kind="ghost"
        label={t('texts.noneNeeded')}
        onPress={() => onSkip([next])}
      />
      <Button
        icon={Send}
        label={t('texts.queue.sendTo', { name })}
        onPress={() => sendText(next)}
      />
    </>
  );
}
