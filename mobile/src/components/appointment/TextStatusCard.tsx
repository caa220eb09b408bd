import type { Appointment } from '@barbershop/rules/records';
import { SENT_MARK, newsOf, owedText } from '@barbershop/rules/texts';
import type { ReactElement } from 'react';
import { Badge } from '@/src/components/common/Badge';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { MessageBubble } from '@/src/components/texts/MessageBubble';
import { SendButtons } from '@/src/components/texts/SendButtons';
import { TextLink } from '@/src/components/texts/TextLink';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { canText, composeText, textCovering } from '@/src/lib/owed-texts';
import { requeueTexts, skipTexts } from '@/src/services/text-marks';

/** Whether the client has been told of the booking, or of its cancellation. */
export function TextStatusCard({
  booking,
}: {
  booking: Appointment;
}): ReactElement | null {
  const book = useBook((whole) => whole);
  const format = useFormat();
  const now = useNow();
  const kind = newsOf(booking);
  const request = textCovering(book, booking, now);
  const text = canText(book, kind, booking) && composeText(book, request);
  if (!text) return null;

  const sentAt = booking[SENT_MARK[kind]];
  const owed = owedText(booking, now) !== null;
  const unsent = booking.textSkipped
    ? t('texts.noneNeeded')
    : t('appointment.text.notShared');
  return (
    <Section title={t(`texts.titles.${kind}`)}>
      <Card>
        <Row spread wrap>
          <Badge
            tone={sentAt ? 'good' : owed ? 'warn' : 'neutral'}
            label={
              sentAt
                ? t('appointment.text.sharedAt', {
                    when: `${format.date(sentAt, 'd MMM')}, ${format.time(sentAt)}`,
                  })
                : unsent
            }
          />
          {!!sentAt && (
            <TextLink
              label={t('texts.notSent')}
              onPress={() => void requeueTexts([request])}
            />
          )}
          {owed && (
            <TextLink
              label={t('texts.noneNeeded')}
              onPress={() => void skipTexts([request])}
            />
          )}
        </Row>
        {owed && <MessageBubble message={text.message} />}
        <SendButtons
          request={request}
          hasPhone={!!text.phone}
          label={t(sentAt ? 'texts.sendAgain' : 'texts.send')}
        />
      </Card>
    </Section>
  );
}
