import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import { popularServices } from '@/src/lib/booking/suggestions';
import { formatFor } from '@/src/lib/format';
import { haptics } from '@/src/lib/haptics';
import { servicesOnOffer } from '@/src/lib/lookups';
import { FormPart } from './FormPart';

const FEW = 5;

export function ServicesSection({ form }: { form: BookingForm }): ReactElement {
  const { book, values, opening } = form;
  const [all, setAll] = useState(false);
  // Chips keep their places while the form is open, ticked or not.
  const [popular] = useState(() => popularServices(book).map(({ id }) => id));
  const [touched, setTouched] = useState(opening.initial.serviceIds);
  const onOffer = servicesOnOffer(book.services).map(({ id }) => id);
  const ids = [
    ...new Set([
      ...popular.slice(0, popular.length > FEW + 1 ? FEW : undefined),
      ...touched,
      ...values.serviceIds,
      ...(all ? onOffer : []),
    ]),
  ];
  const hidden = onOffer.filter((id) => !ids.includes(id)).length;

  const toggle = (id: string): void => {
    const rest = values.serviceIds.filter((other) => other !== id);
    haptics.tick();
    setTouched(ids);
    form.set({
      serviceIds: values.serviceIds.includes(id) ? rest : [...rest, id],
      servicesChosen: true,
    });
  };

  return (
    <FormPart name="services" fault={form.fault}>
      <Section title={t('booking.services.title')}>
        <Labelled
          hideLabel
          label={t('booking.services.title')}
          error={form.errors.serviceIds?.message}
        >
          <Row wrap gap={6} style={styles.chips}>
            {ids
              .flatMap((id) => book.services.get(id) ?? [])
              .map(({ id, name, durationMin, price }) => (
                <Chip
                  key={id}
                  label={name}
                  detail={`${t('booking.minutes', { count: durationMin })} · ${formatFor(book.shop).money(price)}`}
                  selected={values.serviceIds.includes(id)}
                  onPress={() => toggle(id)}
                  style={styles.chip}
                />
              ))}
            {hidden > 0 && (
              <Chip
                label={t('booking.services.more', { count: hidden })}
                accessibilityHint={t('booking.services.showAll')}
                onPress={() => setAll(true)}
                style={styles.chip}
              />
            )}
          </Row>
        </Labelled>
      </Section>
    </FormPart>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'stretch' },
  chip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACE.sm },
});
