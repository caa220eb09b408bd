import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { axisTop, type Bar } from '@/src/lib/report-view';
import { ChartAxis } from './ChartAxis';

const HEIGHT = 132;
const AXIS_WIDTH = 36;
const TICK_WIDTH = 44;

/** For a hero card. It names its best bar, or the one under the finger. */
export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<number | null>(null);
  const values = bars.map((bar) => Number(bar.earnings));
  const highest = Math.max(...values);
  const top = axisTop(highest);
  const chosen = bars[touched ?? values.indexOf(highest)];
  const describe = ({ name, earnings }: Bar): string =>
    `${name}, ${format.money(earnings)}`;

  const touch = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX / width) * bars.length);
    setTouched(Math.max(0, Math.min(bars.length - 1, index)));
  };

  return (
    <View style={styles.chart}>
      <Text variant="strong" color="onHeroSoft" style={styles.caption}>
        {chosen && highest > 0
          ? t(touched === null ? 'reports.best' : 'reports.bar', {
              name: chosen.name,
              earnings: format.money(chosen.earnings),
            })
          : t('reports.noPayments')}
      </Text>
      <View>
        <ChartAxis top={highest ? top : null} inset={AXIS_WIDTH} />
        <View
          role="group"
          aria-label={t('reports.chart')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
          style={styles.plot}
        >
          {bars.map((bar, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={describe(bar)}
              style={styles.slot}
            >
              <View
                style={[
                  styles.bar,
                  bar !== chosen && styles.dim,
                  {
                    height: Math.ceil((HEIGHT * Number(bar.earnings)) / top),
                    backgroundColor:
                      bar === chosen ? colors.onHero : colors.onHeroSoft,
                  },
                ]}
              />
            </View>
          ))}
        </View>
      </View>
      <Row aria-hidden gap={0} style={styles.ticks}>
        {bars.map(({ tick }, index) => (
          <View key={index} style={styles.slot}>
            {!!tick && (
              <Text
                variant="small"
                color="onHeroSoft"
                center
                allowFontScaling={false}
                style={styles.tick}
              >
                {tick}
              </Text>
            )}
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  caption: { paddingBottom: SPACE.lg },
  plot: {
    flexDirection: 'row',
    height: HEIGHT,
    marginLeft: AXIS_WIDTH,
    // The touch is then measured against the plot, not one bar.
    pointerEvents: 'box-only',
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '66%', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  dim: { opacity: 0.6 },
  ticks: { marginLeft: AXIS_WIDTH },
  tick: { width: TICK_WIDTH, maxWidth: TICK_WIDTH },
});
