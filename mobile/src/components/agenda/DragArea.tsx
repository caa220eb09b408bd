import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  PointerType,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useScrollLock } from '@/src/hooks/agenda/useScrollLock';
import { Dragger, type Surface } from '@/src/lib/agenda/dragger';
import type { Scroller } from '@/src/lib/agenda/scroller';

const HOLD_MS = 350;

function gestureFor(dragger: Dragger): ComposedGesture {
  const pan = (accepts: (pointer: PointerType) => boolean): PanGesture => {
    // An object, because Babel copies plain variables into gesture callbacks.
    const touch = { active: false };
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => dragger.press({ x, y }))
      .onStart(({ pointerType }) => {
        touch.active = accepts(pointerType);
        if (touch.active) dragger.hold();
      })
      .onUpdate(({ x, y }) => {
        if (touch.active) dragger.drag({ x, y });
      })
      .onEnd((_, completed) => {
        if (touch.active) dragger.release(completed);
      });
  };
  return Gesture.Race(
    pan(() => true)
      .activateAfterLongPress(HOLD_MS)
      .withTestId('hold'),
    // A mouse does not scroll by dragging, so it need not wait.
    pan((pointer) => pointer === PointerType.MOUSE).enabled(
      Platform.OS === 'web',
    ),
  );
}

interface Props {
  surface: Surface;
  scroller: Scroller;
  children: ReactNode;
}

/** One gesture serves the whole board, so a block costs no handler of its own. */
export function DragArea({ surface, scroller, children }: Props): ReactElement {
  const area = useRef<View>(null);
  const [dragger] = useState(() => new Dragger(scroller, surface));
  const [gesture] = useState(() => gestureFor(dragger));
  useLayoutEffect(() => dragger.over(surface), [dragger, surface]);
  useEffect(() => () => dragger.release(false), [dragger]);
  useScrollLock(area, dragger);
  return (
    <GestureHandlerRootView style={styles.area}>
      <GestureDetector
        gesture={gesture}
        touchAction="manipulation"
        enableContextMenu={false}
      >
        <View ref={area} collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
