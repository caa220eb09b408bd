import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { atTime } from '@/src/lib/booking/values';
import { FormPart } from './FormPart';
import { WaysOut } from './WaysOut';

/** Shows as soon as the time stops fitting, not only after Save. */
export function SlotTaken({
  form,
}: {
  form: BookingForm;
}): ReactElement | null {
  const { bad } = useTheme().tints;
  const { first, later } = form.plan;
  if (!first.problem) return null;

  const override = (): void => {
    form.set({ overrideHours: true });
    // A series still has its other dates to look over.
    if (!later.length) form.save();
  };
  return (
    <FormPart name="slot" fault={form.fault}>
      <Card accent={bad.edge} style={styles.card}>
        <Row role="alert">
          <Ban size={18} color={bad.text} />
          <Text variant="item" style={{ color: bad.text }}>
            {t('booking.slotTaken')}
          </Text>
        </Row>
        <WaysOut
          book={form.book}
          visit={first}
          problem={first.problem}
          onPick={(time) => form.set(atTime(time))}
          onOverride={override}
        />
      </Card>
    </FormPart>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
