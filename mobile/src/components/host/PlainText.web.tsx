import type { ReactElement } from 'react';
import { addCss, attributesOf } from './dom';
import type { PlainTextProps } from './props';

addCss(`
:where(.text) { display: inline; text-align: start; white-space: pre-wrap; overflow-wrap: break-word; }
:where(.line) { min-width: 0; min-height: 0; max-width: 100%; overflow: clip; text-overflow: ellipsis; white-space: nowrap; overflow-wrap: normal; }
:where(.lines) { display: -webkit-box; -webkit-box-orient: vertical; max-width: 100%; overflow: clip; text-overflow: ellipsis; }
:where(.selectable) { -webkit-user-select: text; user-select: text; }`);

export function PlainText(props: PlainTextProps): ReactElement {
  'use no memo';
  const { numberOfLines: lines = 0, role, selectable, style } = props;
  const kind = lines > 1 ? 'text lines' : lines ? 'text line' : 'text';
  const attributes = attributesOf(
    selectable ? `${kind} selectable` : kind,
    lines > 1 ? [{ WebkitLineClamp: lines }, style] : style,
    props,
  );
  attributes.dir = 'auto';
  if (role === 'heading') attributes['aria-level'] ??= 1;
  return <div {...attributes} />;
}
