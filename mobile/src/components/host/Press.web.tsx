import type { ReactElement } from 'react';
import { addCss, attributesOf } from './dom';
import { PRESSED_OPACITY, type PressProps } from './props';

addCss(`
:where(.press) { cursor: pointer; -webkit-user-select: none; user-select: none; }
:where(.press:disabled) { cursor: auto; }
.press:enabled:active { opacity: ${PRESSED_OPACITY}; }`);

export function Press(props: PressProps): ReactElement {
  'use no memo';
  return (
    <button
      {...attributesOf('view press', props.style, props)}
      type="button"
      disabled={props.disabled}
      onClick={(event) => {
        // As on a phone, only the innermost of nested buttons is pressed.
        event.stopPropagation();
        props.onPress?.();
      }}
    />
  );
}
