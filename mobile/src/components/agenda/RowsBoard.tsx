import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { useBoard } from '@/src/hooks/agenda/useBoard';
import { RULER_HEIGHT, laneOffset, rowsGrid } from '@/src/lib/agenda/grid';
import type { BoardProps } from './board';
import { DragArea } from './DragArea';
import { HourLabels } from './HourLabels';
import { Lanes } from './Lanes';
import { Ruler, SideScroll, useLink } from './motion';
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
  const link = useLink();
  return (
    <>
      <View style={[styles.ruler, { height: rulerHeight }]}>
        <Ruler link={link}>
          <HourLabels grid={grid} />
        </Ruler>
      </View>
      <DragArea surface={surface} scroller={scroller}>
        <ScrollView
          ref={(view) => scroller.attach('y', view)}
          onScroll={scroller.scrolledDown}
          scrollEventThrottle={1}
        >
          <SideScroll link={link} scroller={scroller}>
            <View style={grid.content}>
              <Lanes plan={plan} grid={grid} sight={sight} />
            </View>
          </SideScroll>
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
