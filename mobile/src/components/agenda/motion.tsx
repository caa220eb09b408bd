/** What moves on the board between renders. On a phone the native driver runs it. */
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type ScrollView } from 'react-native';
import type { GliderProps, RulerProps, SideScrollProps } from './motion-props';

const GLIDE_MS = 60;

type Link = Animated.Value;

/** Joins a `Ruler` to a `SideScroll`. */
export const useLink = (): Link => useState(() => new Animated.Value(0))[0];

export function Ruler({ link, children }: RulerProps<Link>): ReactElement {
  const transform = [{ translateX: Animated.multiply(link, -1) }];
  return <Animated.View style={{ transform }}>{children}</Animated.View>;
}

export function SideScroll({
  link,
  scroller,
  children,
}: SideScrollProps<Link>): ReactElement {
  return (
    <Animated.ScrollView
      horizontal
      ref={(view: ScrollView | null) => scroller.attach('x', view)}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: link } } }],
        { useNativeDriver: true, listener: scroller.scrolledAcross },
      )}
      scrollEventThrottle={1}
      showsHorizontalScrollIndicator={false}
    >
      {children}
    </Animated.ScrollView>
  );
}

export function Glider({ x, y, style, ...rest }: GliderProps): ReactElement {
  const [place] = useState(() => new Animated.ValueXY({ x, y }));
  useEffect(() => {
    Animated.timing(place, {
      toValue: { x, y },
      duration: GLIDE_MS,
      useNativeDriver: true,
    }).start();
  }, [place, x, y]);
  return (
    <Animated.View
      {...rest}
      style={[style, { transform: place.getTranslateTransform() }]}
    />
  );
}
