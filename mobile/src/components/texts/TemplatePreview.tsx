import { messageFor } from '@barbershop/rules/messages';
import { plainPunctuation, smsSize } from '@barbershop/rules/sms';
import { addDays, instantFrom } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Section } from '@/src/components/common/Section';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useToday } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { MessageBubble } from './MessageBubble';

interface Props {
  template: string;
  /** Absent for someone who may only read. */
  onChange?: (template: string) => void;
}

const COSTLY_SHOWN = 6;

export function TemplatePreview({ template, onChange }: Props): ReactElement {
  const shop = useBook((book) => book.shop);
  const barber = useBook((book) => book.me.displayName);
  const start = instantFrom(addDays(useToday(), 1), '10:30', shop.timeZone);
  const client = t('texts.templates.sampleClient');
  const message = messageFor(template.trim(), shop, client, [
    { start, barber },
  ]);
  const { characters, parts, costly } = smsSize(message);
  const plain = plainPunctuation(template);
  return (
    <Section title={t('texts.templates.preview')}>
      {!!message && <MessageBubble message={message} />}
      <Text variant="smallStrong" color="soft" aria-live="polite">
        {t('texts.templates.size', { characters, count: parts })}
      </Text>
      {costly.length > 0 && (
        <Banner
          wrap
          tone="warn"
          text={t('texts.templates.costly', {
            letters: costly.slice(0, COSTLY_SHOWN).join(' '),
          })}
        />
      )}
      {onChange && plain !== template && (
        <Button
          small
          kind="secondary"
          label={t('texts.templates.simplify')}
          onPress={() => onChange(plain)}
        />
      )}
    </Section>
  );
}
