import { formatDay } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';

import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { openSheet } from '@/src/store/useAgenda';
import { Cover } from './Cover';
import { Income } from './Income';

interface Props {
  day: Day;
  today: Day;
  /** Null while the day's bookings are not known. */
  count: number | null;
}

export function AgendaHeader({ day, today, count }: Props): ReactElement {
  const { colors } = useTheme();
  const year = day.slice(0, 4);
  const subtitle = [
    day === today && t('agenda.today'),
    !today.startsWith(year) && year,
    count !== null && t('agenda.bookings', { count }),
  ];
  return (
    <Row gap={0} style={styles.header}>
      <View style={styles.date}>
        <Row gap={2}>
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {formatDay(day)}
          </Text>
          <ChevronDown size={16} strokeWidth={2.6} color={colors.ink} />
        </Row>
        <Text
          variant="small"
          color="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {subtitle.filter(Boolean).join(' · ')}
        </Text>
        <Cover
          label={t('agenda.chooseDate')}
          onPress={() => openSheet('month')}
        />
      </View>
      <Income />
      <IconButton
        icon={Search}
        label={t('agenda.search.title')}
        onPress={() => router.navigate('/search')}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('agenda.options.title')}
        onPress={() => openSheet('options')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: 52, paddingLeft: SPACE.md },
  date: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { flexShrink: 1 },
});
