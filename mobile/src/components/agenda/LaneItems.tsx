import { canBePicked } from '@barbershop/rules/free-times';
import { owedText } from '@barbershop/rules/texts';
import { overlaps, type Span } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { boxOf, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { slotsIn } from '@/src/lib/agenda/slots';
import { clientName, serviceNames } from '@/src/lib/lookups';
import { useDevice } from '@/src/store/useDevice';
import { useMove } from '@/src/store/useMove';
import { AwayBlock } from './AwayBlock';
import { Block } from './Block';
import { Slot } from './Slot';

interface Props {
  lane: Lane;
  index: number;
  grid: Grid;
  /** Draws only what touches this stretch. */
  only: Span | null;
}

/** Everything that can be tapped in a lane, in time order for a screen reader. */
export function LaneItems({ lane, index, grid, only }: Props): ReactElement {
  const clients = useBook((book) => book.clients);
  const services = useBook((book) => book.services);
  const zone = useBook((book) => book.shop.timeZone);
  const unsynced = useDevice((state) => state.unsynced);
  const liftedId = useMove((state) => state.move?.id);
  const isOwner = useIsOwner();
  const format = useFormat();
  const now = useNow();
  const { id: memberId, displayName: barber } = lane.member;
  const wanted = (span: Span): boolean => !only || overlaps(span, only);

  const slots = (gaps: Span[], overtime: boolean) =>
    gaps
      .flatMap(slotsIn)
      .filter((slot) => wanted(slot) && canBePicked(slot.start, zone))
      .map((slot) => ({
        at: slot.start,
        element: (
          <Slot
            key={slot.start - grid.window.start}
            {...boxOf(grid, index, slot)}
            {...{ memberId, barber, overtime, format }}
            start={slot.start}
          />
        ),
      }));

  // Absences come first, since bookings made before them lie on top.
  const absences = lane.away.map((away) => (
    <AwayBlock
      key={`${away.absence.id} ${away.start}`}
      away={away}
      barber={barber}
      box={boxOf(grid, index, away)}
      rows={grid.rows}
    />
  ));

  const blocks = lane.blocks.filter(wanted).map(({ booking, ...span }) => ({
    at: span.start,
    element: (
      <Block
        key={booking.id}
        {...boxOf(grid, index, span)}
        {...{ booking, barber, format }}
        client={clientName({ clients }, booking.clientId)}
        services={serviceNames({ services }, booking.serviceIds)}
        inRow={grid.rows}
        zoom={grid.zoom}
        textOwed={owedText(booking, now) !== null}
        unsynced={unsynced.has(booking.id)}
        lifted={booking.id === liftedId}
      />
    ),
  }));

  const items = [
    ...slots(lane.free, false),
    ...slots(isOwner ? lane.overtime : [], true),
    ...blocks,
  ].sort((a, b) => a.at - b.at);
  return (
    <>
      {absences}
      {items.map(({ element }) => element)}
    </>
  );
}
