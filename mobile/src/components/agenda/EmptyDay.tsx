import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { servicesOnOffer } from '@/src/lib/lookups';
import { openServices } from '@/src/services/agenda';

interface Props {
  isToday: boolean;
  /** Somebody works on this day. */
  open: boolean;
}

/** Taps pass through the words to the slot beneath. */
export function EmptyDay({ isToday, open }: Props): ReactElement {
  const { colors } = useTheme();
  const needsService = useBook(
    (book) =>
      book.me.role === 'owner' && !servicesOnOffer(book.services).length,
  );
  return (
    <View
      style={[
        styles.note,
        !needsService && styles.passive,
        { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <Text variant="strong" center>
        {t(
          isToday
            ? 'agenda.emptyToday'
            : open
              ? 'agenda.emptyDay'
              : 'agenda.emptyClosed',
        )}
      </Text>
      {needsService && (
        <>
          <Text color="soft" center>
            {t('agenda.services.why')}
          </Text>
          <Button
            small
            icon={Plus}
            label={t('agenda.services.add')}
            onPress={openServices}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    boxShadow: SHADOW.card,
  },
  passive: { pointerEvents: 'none' },
});
