import { useBook } from '@/src/hooks/useBook';
import { useLastShared } from '@/src/hooks/texts/useLastShared';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import {
  textsToSend,
  type ClientText,
  type OwedText,
} from '@/src/lib/owed-texts';
import { toast } from '@/src/lib/toast';
import { requeueTexts, skipTexts } from '@/src/services/text-marks';

interface TextQueue {
  texts: OwedText[];
  /** The text that has just left, unless it is owed again. */
  justShared: ClientText | null;
  skip: (texts: OwedText[]) => void;
}

async function skip(texts: OwedText[]): Promise<void> {
  if (!(await skipTexts(texts))) return;
  toast(t('texts.queue.skipped', { count: texts.length }), {
    action: {
      label: t('texts.queue.undo'),
      onPress: () => void requeueTexts(texts),
    },
  });
}

export function useTextQueue(): TextQueue {
  const book = useBook((whole) => whole);
  const texts = textsToSend(book, useNow());
  const last = useLastShared();
  const gone =
    last?.kind !== 'reminder' &&
    !texts.some(({ first }) => last?.visits.some(({ id }) => id === first.id));
  return {
    texts,
    justShared: gone ? last : null,
    skip: (chosen) => void skip(chosen),
  };
}
