import type { ReactElement } from 'react';
import { attributesOf } from './dom';
import type { ViewProps } from './props';

export function View(props: ViewProps): ReactElement {
  'use no memo';
  return <div {...attributesOf('view', props.style, props)} />;
}
