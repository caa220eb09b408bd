import type { ComponentType, ReactElement } from 'react';
import * as screens from './screens';

/** A route's component. The screen's modules run when it is first shown. */
export const deferred = (
  name: Exclude<keyof typeof screens, 'warmUp'>,
): ComponentType =>
  function Deferred(): ReactElement {
    const Screen = screens[name];
    return <Screen />;
  };

/** A phone has every screen in its one bundle, so there is nothing to fetch. */
export const preloadScreens = (): (() => void) => screens.warmUp();
