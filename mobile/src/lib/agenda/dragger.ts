/** Follows a held finger over the board: it carries a booking, or else scrolls. */
import { holdsSlot } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { isFinal } from '@barbershop/rules/status';
import { spanOf } from '@barbershop/rules/time';
import { haptics } from '@/src/lib/haptics';
import { holdFreeTime, muteTaps } from '@/src/services/agenda';
import { currentBook } from '@/src/services/device';
import { setMove, useMove, type Move } from '@/src/store/useMove';
import {
  DOCK_ROOM,
  boxOf,
  contains,
  laneUnder,
  timeUnder,
  type Grid,
  type Point,
  type Size,
} from './grid';
import { movedSpan } from './move';
import type { DayPlan } from './plan';
import type { Scroller } from './scroller';
import { slotsIn } from './slots';
import { edgeSpeed, snapStart } from './snap';

export interface Surface {
  plan: DayPlan;
  grid: Grid;
  view: Size;
}

interface Grip {
  booking: Appointment;
  /** From the booking's start to the finger. */
  lead: number;
  /** What a cancelled gesture returns to. */
  before: Move | null;
}

/** A resting thumb wanders by about this much. */
const TREMOR = 8;
const LONGEST_FRAME_MS = 50;

export class Dragger {
  private origin: Point = { x: 0, y: 0 };
  private finger = this.origin;
  private anchor = this.origin;
  private travelled = false;
  private grip: Grip | null = null;
  private frame = 0;

  constructor(
    private readonly scroller: Scroller,
    private surface: Surface,
  ) {}

  over(surface: Surface): void {
    this.surface = surface;
  }

  press(finger: Point): void {
    muteTaps(0);
    this.origin = this.finger = finger;
    this.anchor = this.inContent(finger);
    this.travelled = false;
  }

  hold(): void {
    muteTaps(Infinity);
    const before = useMove.getState().move;
    const found = this.carried(before) ?? this.standing();
    if (!found) return;
    const { booking, to } = found;
    const lead = timeUnder(this.surface.grid, this.anchor) - to.start;
    this.grip = { booking, lead, before };
    setMove({ id: booking.id, to, held: true });
    haptics.lift();
    this.scrollAtEdges();
  }

  drag(finger: Point): void {
    this.finger = finger;
    const { x, y } = this.origin;
    this.travelled ||= Math.hypot(finger.x - x, finger.y - y) > TREMOR;
    if (!this.travelled) return;
    if (this.grip) this.follow(this.grip);
    else
      this.scroller.to({
        x: this.anchor.x - finger.x,
        y: this.anchor.y - finger.y,
      });
  }

  /** `completed` is false when the system took the touch away. */
  release(completed: boolean): void {
    const { grip } = this;
    const { move } = useMove.getState();
    cancelAnimationFrame(this.frame);
    this.grip = null;
    // A browser still sends a click for the press that was a drag.
    muteTaps(300);
    if (!grip) {
      if (completed && !this.travelled && !move) this.offerFreeTime();
    } else if (completed && move) {
      setMove({ ...move, held: false });
      haptics.tick();
    } else setMove(grip.before);
  }

  /** The board is going away, perhaps under a finger. */
  abandon(): void {
    this.release(false);
    muteTaps(0);
  }

  get carrying(): boolean {
    return this.grip !== null;
  }

  private inContent({ x, y }: Point): Point {
    return { x: x + this.scroller.at.x, y: y + this.scroller.at.y };
  }

  /** The booking already picked up, if the finger is on its new place. */
  private carried(
    move: Move | null,
  ): { booking: Appointment; to: Move['to'] } | undefined {
    const booking = move && currentBook().appointments.get(move.id);
    if (!booking) return undefined;
    const { plan, grid } = this.surface;
    const lane = plan.lanes.findIndex(
      ({ member }) => member.id === move.to.memberId,
    );
    const box = boxOf(grid, lane, movedSpan(booking, move.to));
    return contains(box, this.anchor) ? { booking, to: move.to } : undefined;
  }

  private standing(): { booking: Appointment; to: Move['to'] } | undefined {
    const { plan, grid } = this.surface;
    const lane = laneUnder(grid, this.anchor, plan.lanes.length);
    const block = plan.lanes[lane]?.blocks.find((placed) =>
      contains(boxOf(grid, lane, placed), this.anchor),
    );
    if (!block || isFinal(block.booking.status)) return undefined;
    const { booking, start } = block;
    return { booking, to: { memberId: booking.memberId, start } };
  }

  private offerFreeTime(): void {
    const { plan, grid } = this.surface;
    const index = laneUnder(grid, this.anchor, plan.lanes.length);
    const lane = plan.lanes[index];
    const slot = lane?.free
      .flatMap(slotsIn)
      .find((span) => contains(boxOf(grid, index, span), this.anchor));
    if (lane && slot)
      void holdFreeTime({ memberId: lane.member.id, start: slot.start });
  }

  private follow({ booking, lead }: Grip): void {
    const { plan, grid } = this.surface;
    const { move } = useMove.getState();
    if (!move) return;
    const point = this.inContent(this.finger);
    const under = plan.lanes[laneUnder(grid, point, plan.lanes.length)];
    const lane =
      under?.takesBookings || under?.member.id === booking.memberId
        ? under
        : plan.lanes.find(({ member }) => member.id === move.to.memberId);
    if (!lane) return;
    const neighbours = lane.blocks.filter(
      (block) => block.booking.id !== booking.id && holdsSlot(block.booking),
    );
    const span = spanOf(booking);
    const start = snapStart(
      timeUnder(grid, point) - lead,
      span.end - span.start,
      [...neighbours, ...lane.away, ...lane.shades],
      plan.window,
    );
    const memberId = lane.member.id;
    if (start !== move.to.start || memberId !== move.to.memberId) {
      setMove({ ...move, to: { memberId, start } });
    }
  }

  private scrollAtEdges(): void {
    const left = { x: false, y: false };
    let last: number | undefined;
    const step = (time: number): void => {
      const elapsed = Math.min(time - (last ?? time), LONGEST_FRAME_MS);
      last = time;
      const { width, height } = this.surface.view;
      for (const [axis, length] of [
        ['x', width],
        ['y', height - DOCK_ROOM],
      ] as const) {
        const speed = edgeSpeed(this.finger[axis], length);
        left[axis] ||= speed === 0;
        // A booking picked up at an edge scrolls only when pushed further into it.
        const pushed =
          (this.finger[axis] - this.origin[axis]) * Math.sign(speed) > TREMOR;
        if (!this.grip || !speed || !(left[axis] || pushed)) continue;
        this.scroller.to({ [axis]: this.scroller.at[axis] + speed * elapsed });
        if (this.travelled) this.follow(this.grip);
      }
      this.frame = requestAnimationFrame(step);
    };
    this.frame = requestAnimationFrame(step);
  }
}
