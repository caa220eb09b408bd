import { type ReactElement, useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { useBoard } from '@/src/hooks/agenda/useBoard';
import { RULER_HEIGHT, laneOffset, rowsGrid } from '@/src/lib/agenda/grid';
import { GLIDING, type BoardProps } from './board';
import { DragArea } from './DragArea';
import { HourLabels } from './HourLabels';
import { Lanes } from './Lanes';
import { RowName } from './RowName';

/** A row for each barber. The hours stay at the top and the names at the left. */
export function RowsBoard({
  plan,
  today,
  size,
  zoom,
}: BoardProps): ReactElement {
  const grid = rowsGrid(plan.window, plan.lanes.length, size, zoom);
  const rulerHeight = RULER_HEIGHT * zoom;
  const surface = {
    plan,
    grid,
    view: { ...size, height: size.height - rulerHeight },
  };
  const { scroller, sight } = useBoard(surface, today);
  const [ruler] = useState(() => {
    const x = new Animated.Value(0);
    return {
      shift: { transform: [{ translateX: Animated.multiply(x, -1) }] },
      follow: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: scroller.scrolledAcross,
      }),
    };
  });
  return (
    <>
      <View style={[styles.ruler, { height: rulerHeight }]}>
        <Animated.View style={[GLIDING, ruler.shift]}>
          <HourLabels grid={grid} />
        </Animated.View>
      </View>
      <DragArea surface={surface} scroller={scroller}>
        <ScrollView
          ref={(view) => scroller.attach('y', view)}
          onScroll={scroller.scrolledDown}
          scrollEventThrottle={1}
        >
          <Animated.ScrollView
            horizontal
            ref={(view: ScrollView | null) => scroller.attach('x', view)}
            tabIndex={0}
            onScroll={ruler.follow}
            scrollEventThrottle={1}
            showsHorizontalScrollIndicator={false}
          >
            <View style={grid.content}>
              <Lanes plan={plan} grid={grid} sight={sight} />
            </View>
          </Animated.ScrollView>
          {plan.lanes.map((lane, index) => (
            <RowName
              key={lane.member.id}
              lane={lane}
              top={laneOffset(grid, index)}
              height={grid.gutter}
            />
          ))}
        </ScrollView>
      </DragArea>
    </>
  );
}

const styles = StyleSheet.create({ ruler: { overflow: 'hidden' } });
