import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { clamp, type Point } from './grid';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** The board's one or two scroll views as one position, kept outside React. */
export class Scroller {
  readonly at: Point = { x: 0, y: 0 };
  private most: Point = { x: 0, y: 0 };
  private views: { x?: ScrollView | null; y?: ScrollView | null } = {};

  attach(axis: keyof Point, view: ScrollView | null): void {
    this.views[axis] = view;
  }

  readonly scrolledAcross = (event: ScrollEvent): void => {
    this.at.x = event.nativeEvent.contentOffset.x;
  };

  readonly scrolledDown = (event: ScrollEvent): void => {
    this.at.y = event.nativeEvent.contentOffset.y;
  };

  limit(most: Point): void {
    this.most = most;
  }

  to(point: Partial<Point>): void {
    for (const axis of ['x', 'y'] as const) {
      const wanted = point[axis];
      if (wanted === undefined) continue;
      this.at[axis] = clamp(wanted, 0, Math.max(0, this.most[axis]));
      this.views[axis]?.scrollTo({ [axis]: this.at[axis], animated: false });
    }
  }
}
