/** In a browser Animated renders on every frame, so these move by style alone. */
import { type ReactElement, type RefObject, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';
import type { GliderProps, RulerProps, SideScrollProps } from './motion-props';

type Link = RefObject<HTMLDivElement | null>;

const OWN_LAYER = { willChange: 'transform' };

export const useLink = (): Link => useRef(null);

export function Ruler({ link, children }: RulerProps<Link>): ReactElement {
  return (
    <div ref={link} style={OWN_LAYER}>
      {children}
    </div>
  );
}

export function SideScroll({
  link,
  scroller,
  children,
}: SideScrollProps<Link>): ReactElement {
  return (
    <ScrollView
      horizontal
      ref={(view) => scroller.attach('x', view)}
      tabIndex={0}
      onScroll={(event) => {
        scroller.scrolledAcross(event);
        const shift = `translateX(${-scroller.at.x}px)`;
        link.current?.style.setProperty('transform', shift);
      }}
      scrollEventThrottle={1}
      showsHorizontalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

export function Glider({ x, y, style, ...rest }: GliderProps): ReactElement {
  const transform = `translate(${x}px, ${y}px)`;
  return <View {...rest} style={[styles.gliding, style, { transform }]} />;
}

const styles = StyleSheet.create({
  // No transition: starting one costs the browser a frame at every step.
  gliding: { ...OWN_LAYER, contain: 'size layout' } as ViewStyle,
});
