import { canBePicked, type Span } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { useUnsynced, type FactsOf } from '@/src/hooks/agenda/useBlockFacts';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { slotsIn } from '@/src/lib/agenda/slots';
import { BlockButton } from './BlockButton';
import { Slot } from './Slot';

interface Props {
  lane: Lane;
  grid: Grid;
  factsOf: FactsOf;
}

/** A lane's bookings and free slots as buttons in its band, in time order for a screen reader. */
export function LaneButtons({ lane, grid, factsOf }: Props): ReactElement[] {
  const zone = useBook((book) => book.shop.timeZone);
  const isOwner = useIsOwner();
  const unsynced = useUnsynced(lane.blocks);
  const format = useFormat();
  const { id: memberId, displayName: barber } = lane.member;

  const slots = (gaps: Span[], overtime: boolean) =>
    gaps
      .flatMap(slotsIn)
      .filter(({ start }) => canBePicked(start, zone))
      .map((slot) => ({
        at: slot.start,
        button: (
          <Slot
            key={slot.start - grid.window.start}
            {...boxOf(grid, 0, slot)}
            {...{ memberId, barber, overtime, format }}
            start={slot.start}
          />
        ),
      }));
  const free = [
    ...slots(lane.free, false),
    ...slots(isOwner ? lane.overtime : [], true),
  ];
  const booked = lane.blocks.map(({ booking, ...span }) => ({
    at: span.start,
    button: (
      <BlockButton
        key={booking.id}
        {...boxOf(grid, 0, span)}
        {...factsOf(booking)}
        unsynced={unsynced.includes(booking.id)}
        barber={barber}
      />
    ),
  }));
  return [...free, ...booked]
    .sort((a, b) => a.at - b.at)
    .map(({ button }) => button);
}
