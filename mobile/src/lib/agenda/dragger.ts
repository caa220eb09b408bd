/** Follows a held finger over the board: it carries a booking, or else scrolls. */
import { holdsSlot } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { isFinal } from '@barbershop/rules/status';
import { spanOf } from '@barbershop/rules/time';
import { haptics } from '@/src/lib/haptics';
import {
  holdFreeTime,
  muteTaps,
  tapAbsence,
  tapBlock,
  tapFreeTime,
} from '@/src/services/agenda';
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
import { hitAt } from './hit';
import { movedSpan } from './move';
import type { DayPlan } from './plan';
import type { Scroller } from './scroller';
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
/** Frames, not time: on a stalled phone a plain tap can last as long as a hold. */
const LONG_HOLD_FRAMES = 12;

export class Dragger {
  /** The latest press was handled here, so it is not also a tap. */
  claimed = false;
  private origin: Point = { x: 0, y: 0 };
  private finger = this.origin;
  private anchor = this.origin;
  private travelled = false;
  private grip: Grip | null = null;
  private frame = 0;
  private frames = 0;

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
    this.travelled = this.claimed = false;
  }

  hold(): void {
    muteTaps(Infinity);
    this.claimed = true;
    this.runFrames();
    const before = useMove.getState().move;
    const { plan, grid } = this.surface;
    const block = hitAt(grid, plan.lanes, this.anchor).block;
    const carried = this.carried(before);
    const booking = carried ?? block?.booking;
    if (!booking || isFinal(booking.status)) return;
    const to = (carried && before?.to) ?? {
      memberId: booking.memberId,
      start: Date.parse(booking.start),
    };
    this.grip = {
      booking,
      lead: timeUnder(grid, this.anchor) - to.start,
      before,
    };
    setMove({ id: booking.id, to, held: true });
    haptics.lift();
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
    muteTaps(0);
    if (grip && move && completed && this.travelled) {
      setMove({ ...move, held: false });
      haptics.tick();
    } else if (grip) setMove(grip.before);
    if (!completed) return;
    if (!this.travelled) this.claimed = this.tap();
    // A browser still sends a click for the press that was handled here.
    if (this.claimed) muteTaps(300);
  }

  get carrying(): boolean {
    return this.grip !== null;
  }

  private inContent({ x, y }: Point): Point {
    return { x: x + this.scroller.at.x, y: y + this.scroller.at.y };
  }

  /** The booking already picked up, if the finger is on its new place. */
  private carried(move: Move | null): Appointment | undefined {
    const booking = move && currentBook().appointments.get(move.id);
    if (!booking) return undefined;
    const { plan, grid } = this.surface;
    const lane = plan.lanes.findIndex(
      ({ member }) => member.id === move.to.memberId,
    );
    const box = boxOf(grid, lane, movedSpan(booking, move.to));
    return contains(box, this.anchor) ? booking : undefined;
  }

  /** A hold that went nowhere was a slow tap. False if nothing here was hit. */
  private tap(): boolean {
    const { move } = useMove.getState();
    if (this.carried(move)) return true;
    const { plan, grid } = this.surface;
    const { lane, block, away, slot } = hitAt(grid, plan.lanes, this.anchor);
    if (block) tapBlock(block.booking.id);
    else if (away) tapAbsence(away.absence);
    else if (lane && slot) {
      const to = { memberId: lane.member.id, start: slot.start };
      if (move || this.frames < LONG_HOLD_FRAMES) tapFreeTime(to);
      else void holdFreeTime(to);
    } else return false;
    return true;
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

  /** Counts the frames of a hold, and scrolls while a booking is at an edge. */
  private runFrames(): void {
    this.frames = 0;
    const left = { x: false, y: false };
    let last: number | undefined;
    const step = (time: number): void => {
      const elapsed = Math.min(time - (last ?? time), LONGEST_FRAME_MS);
      last = time;
      if (++this.frames === LONG_HOLD_FRAMES && !this.grip && !this.travelled)
        haptics.tick();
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
