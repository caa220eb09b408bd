import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { composeText, type OwedText } from '@/src/lib/owed-texts';
import { MessageBubble } from './MessageBubble';
import { TextSummary } from './TextSummary';

export function NextText({ text }: { text: OwedText }): ReactElement {
  const message = useBook((book) => composeText(book, text)?.message);
  return (
    <Section title={t('texts.queue.next')}>
      <Card>
        <TextSummary text={text} />
        {!!message && <MessageBubble message={message} />}
      </Card>
    </Section>
  );
}
