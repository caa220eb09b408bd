import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { useTheme } from '@/src/hooks/useTheme';
import { axisLabel } from '@/src/lib/report-view';

interface Props {
  /** Null draws the lines without a scale. */
  top: number | null;
  /** The room for the numbers, left of the bars. */
  inset: number;
}

const LEVELS = [1, 0.5, 0];
const HALF_A_LINE = 8;

/** The scale behind the bars. */
export function ChartAxis({ top, inset }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.axis}>
      {LEVELS.map((level) => (
        <Row key={level} gap={0} style={styles.level}>
          <Text
            variant="small"
            color="onHeroSoft"
            allowFontScaling={false}
            style={{ width: inset }}
          >
            {top || !level ? axisLabel((top ?? 0) * level) : ''}
          </Text>
          <View style={[styles.line, { backgroundColor: colors.onHeroSoft }]} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -HALF_A_LINE,
    bottom: -HALF_A_LINE,
    justifyContent: 'space-between',
  },
  level: { height: 2 * HALF_A_LINE },
  line: { flex: 1, height: 1, opacity: 0.22 },
});
