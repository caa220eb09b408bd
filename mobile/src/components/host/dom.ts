/**
 * React Native Web gives every view a dozen hooks, for layout and gesture
 * events that few views use. The web twins here draw the same elements with
 * its styles and none of those hooks, which halves the cost of a screen.
 */
import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByText, memoizeOn } from '@/src/lib/memoize';
import type { HostProps } from './props';

/** `:where` has no weight, so any style of the app's overrides these. */
export function addCss(rules: string): void {
  document.head.appendChild(document.createElement('style')).textContent =
    rules;
}

type Look = [className: string, inline: CSSProperties | null];

// On the web `StyleSheet` is also the function that turns styles into classes.
const compile = StyleSheet as unknown as (styles: unknown[]) => Look;

let spelled = 0;
const numberFor = memoizeByText<string>();
const nameOf = memoizeOn((style: object) =>
  numberFor(JSON.stringify(style), () => `${spelled++},`),
);

function keyOf(style: unknown): string {
  if (!Array.isArray(style)) return style ? nameOf(style) : '';
  let key = '';
  for (const part of style) key += keyOf(part);
  return key;
}

const lookFor = memoizeByText<Look>();

interface Attributes extends HTMLAttributes<HTMLElement> {
  'data-testid'?: string;
}

export function attributesOf(
  base: string,
  style: unknown,
  props: HostProps,
): Attributes {
  const [className, inline] = lookFor(base + keyOf(style), () => {
    const [classes, rest] = compile([style]);
    return [`${base} ${classes}`, rest];
  });
  const attributes: Attributes = { className, children: props.children };
  if (inline) attributes.style = inline;
  if (props.testID) attributes['data-testid'] = props.testID;
  for (const name in props) {
    if (name === 'role' || name.startsWith('aria-'))
      Object.assign(attributes, { [name]: props[name as keyof HostProps] });
  }
  return attributes;
}

addCss(`
:where(.view, .text) { box-sizing: border-box; margin: 0; padding: 0;
  border: 0 solid black; background-color: transparent; }
:where(.view) { position: relative; display: flex; flex-direction: column; flex-shrink: 0; align-items: stretch;
  align-content: flex-start; min-width: 0; min-height: 0; z-index: 0; }`);
