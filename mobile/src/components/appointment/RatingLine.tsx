import type { Rating } from '@barbershop/rules/records';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';

export function RatingLine({
  rating: { stars, note },
}: {
  rating: Rating;
}): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <>
      <Row
        gap={2}
        accessible
        role="img"
        aria-label={t('appointment.stars', { count: stars })}
      >
        {[1, 2, 3, 4, 5].map((place) => (
          <Star
            key={place}
            size={18}
            color={place <= stars ? tints.warn.edge : colors.outline}
            fill={place <= stars ? tints.warn.edge : colors.clear}
          />
        ))}
      </Row>
      {!!note && <Text color="soft">{note}</Text>}
    </>
  );
}
