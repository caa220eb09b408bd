import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addCss } from '@/src/components/host/dom';
import { faded, LIGHT, RADIUS } from '@/src/constants/theme';
import type { CoverProps } from './Cover';

addCss(`
.cover { position: absolute; border: 0; padding: 0; background: none; cursor: pointer;
  border-radius: ${RADIUS.block}px; pointer-events: auto; }
.cover:active { background: ${faded(LIGHT.colors.outline, 0.3)}; }`);

const FILL = { left: 0, top: 0, width: '100%', height: '100%' } as const;

/** A day has some 200 of these, and the browser's own button costs far less than a Pressable. */
export function Cover({
  label,
  onPress,
  style = FILL,
}: CoverProps): ReactElement {
  return (
    <button
      type="button"
      role="button"
      className="cover"
      aria-label={label}
      onClick={onPress}
      style={StyleSheet.flatten(style) as CSSProperties}
    />
  );
}
