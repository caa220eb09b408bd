import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import type { FormRoute } from '@/src/lib/booking/values';
import { priceOf, timesWithBarber, titleOf } from '@/src/lib/booking/wording';
import { formatFor } from '@/src/lib/format';
import { ScrollToPart } from './FormPart';

interface Props {
  route: FormRoute;
  form: BookingForm;
  children: ReactNode;
}

function summaryOf({ book, plan }: BookingForm): string {
  const date = formatFor(book.shop).date(plan.first.start);
  const more = plan.later.filter(({ remedy }) => remedy !== 'skip').length;
  return more
    ? t('booking.summaryMany', { count: more + 1, date })
    : t('booking.summary', { date, times: timesWithBarber(book, plan.first) });
}

/** The frame of every booking form: what would be saved, above Save. */
export function FormScreen({ route, form, children }: Props): ReactElement {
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
      title={titleOf(route)}
      back
      scrollRef={scroller}
      summary={{
        label: summaryOf(form),
        value: priceOf(form.book, form.values.serviceIds),
      }}
      footer={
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
