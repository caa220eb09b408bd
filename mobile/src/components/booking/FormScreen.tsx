import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/src/components/common/Button';
import type { Summary } from '@/src/components/common/Footer';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useKeyboardShown } from '@/src/hooks/booking/useKeyboardShown';
import { t } from '@/src/i18n';
import { priceOf, timesWithBarber, titleOf } from '@/src/lib/booking/wording';
import { formatFor } from '@/src/lib/format';
import { FindTimeButton } from './FindTimeButton';
import { ScrollToPart } from './FormPart';

interface Props {
  form: BookingForm;
  children: ReactNode;
}

function summaryOf({ book, plan, values }: BookingForm): Summary {
  const date = formatFor(book.shop).date(plan.first.start);
  const price = priceOf(book, values.serviceIds);
  const more = plan.later.filter(({ remedy }) => remedy !== 'skip').length;
  const times = timesWithBarber(book, plan.first);
  return more
    ? {
        label: t('booking.summaryMany', { count: more + 1, date }),
        value: t('booking.each', { price }),
      }
    : { label: t('booking.summary', { date, times }), value: price };
}

/** The frame of every booking form: what would be saved, above Save. */
export function FormScreen({ form, children }: Props): ReactElement {
  // Above a keyboard, the room goes to what is being typed or searched.
  const typing = useKeyboardShown();
  const searching = typing && !form.values.clientId;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = (part: View): void => {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y }),
    );
  };
  return (
    <Screen
      title={titleOf(form.route)}
      actions={
        // A caller asks for a time before giving a name, when the client list fills the screen.
        !form.values.clientId && <FindTimeButton iconOnly form={form} />
      }
      back
      scrollRef={scroller}
      summary={typing ? undefined : summaryOf(form)}
      footer={
        searching ? null : (
          <Row style={styles.actions}>
            {form.plan.needsText && (
              <Button
                small
                kind="ghost"
                label={t('booking.saveSilently')}
                onPress={() => form.save({ textSkipped: true })}
                style={styles.silent}
              />
            )}
            <Button
              label={t('common.save')}
              onPress={form.save}
              style={styles.save}
            />
          </Row>
        )
      }
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollToPart value={scrollTo}>{children}</ScrollToPart>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
  actions: { alignItems: 'stretch' },
  silent: { flexShrink: 1, maxWidth: '45%', paddingHorizontal: SPACE.sm },
  save: { flex: 1 },
});
