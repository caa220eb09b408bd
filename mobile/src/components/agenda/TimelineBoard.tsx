import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@/src/components/host/View';
import { useBoard } from '@/src/hooks/agenda/useBoard';
import { offsetOf, timelineGrid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import type { BoardProps } from './board';
import { DragArea } from './DragArea';
import { HourLabels } from './HourLabels';
import { Lanes } from './Lanes';
import { WHOLE_DAY_HEIGHT, WholeDay } from './WholeDay';

/** One barber: their row as a whole-day strip, and the same day from top to bottom. */
export function TimelineBoard({
  plan,
  lane,
  today,
  size,
  zoom,
}: BoardProps & { lane: Lane }): ReactElement {
  const grid = timelineGrid(plan.window, size.width, zoom);
  const view = { ...size, height: size.height - WHOLE_DAY_HEIGHT };
  const surface = { plan, grid, view };
  const { scroller, sight } = useBoard(surface, today);
  return (
    <>
      <WholeDay
        plan={plan}
        lane={lane}
        width={size.width}
        onScrub={(at) =>
          scroller.to({ y: offsetOf(grid, at) - view.height / 3 })
        }
      />
      <DragArea surface={surface} scroller={scroller}>
        <ScrollView
          ref={(list) => scroller.attach('y', list)}
          tabIndex={0}
          onScroll={scroller.scrolledDown}
          scrollEventThrottle={1}
        >
          <View style={grid.content}>
            <HourLabels grid={grid} />
            <Lanes plan={plan} grid={grid} sight={sight} />
          </View>
        </ScrollView>
      </DragArea>
    </>
  );
}
