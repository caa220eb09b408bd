import type { Appointment } from '@barbershop/rules/records';
import { STATUS_WORDS, isAwaited } from '@barbershop/rules/status';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Badge } from '@/src/components/common/Badge';
import { Banner } from '@/src/components/common/Banner';
import { Section } from '@/src/components/common/Section';
import { MessageBubble } from '@/src/components/texts/MessageBubble';
import { TextLink } from '@/src/components/texts/TextLink';
import { useLastShared } from '@/src/hooks/texts/useLastShared';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { composeText, type TextRequest } from '@/src/lib/owed-texts';
import { sendText } from '@/src/services/texts';
import { useTexts } from '@/src/store/useTexts';

/** A notification can be older than the booking's last change, so it is judged afresh. */
export function ReminderCard({
  booking: { id, status },
}: {
  booking: Appointment;
}): ReactElement | null {
  const request: TextRequest = { kind: 'reminder', appointmentIds: [id] };
  const text = composeText(
    useBook((whole) => whole),
    request,
  );
  const shared = useLastShared()?.message === text?.message;
  const alwaysSms = useTexts((state) => state.alwaysSms);
  if (!isAwaited(status)) {
    return (
      <Banner
        wrap
        tone="neutral"
        icon={BellOff}
        text={t('appointment.text.noReminder', { state: STATUS_WORDS[status] })}
      />
    );
  }
  if (!text) return null;
  return (
    <Section
      title={t('texts.titles.reminder')}
      action={
        shared ? (
          <Badge
            tone="good"
            icon={Check}
            label={t('appointment.text.reminderShared')}
          />
        ) : (
          !!text.phone &&
          !alwaysSms && (
            <TextLink
              label={t('texts.bySms')}
              onPress={() => sendText(request, 'sms')}
            />
          )
        )
      }
    >
      <MessageBubble message={text.message} />
    </Section>
  );
}
