import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { create } from 'zustand';
import { Loading } from '@/src/components/common/Loading';
import type * as Screens from './screens';

/** Long enough for the Agenda to be drawn first, and shorter than a first tap. */
const PRELOAD_AFTER_MS = 100;

// Not React.lazy, which shows its fallback even when the code is already there.
const useScreens = create<{ screens?: typeof Screens }>(() => ({}));

async function load(): Promise<typeof Screens> {
  const screens = await import('./screens');
  useScreens.setState({ screens });
  return screens;
}

/** A failure here is met again, and shown, by the screen that needs the code. */
export function preloadScreens(): void {
  requestAnimationFrame(() =>
    setTimeout(
      () =>
        load().then(
          ({ warmUp }) => warmUp(),
          () => undefined,
        ),
      PRELOAD_AFTER_MS,
    ),
  );
}

/** A route's component, whose code is kept out of the start. */
export const deferred = (
  name: Exclude<keyof typeof Screens, 'warmUp'>,
): ComponentType =>
  function Deferred(): ReactElement {
    const Screen = useScreens(({ screens }) => screens?.[name]);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!Screen) load().catch(setFailure);
    }, [Screen]);
    if (failure) throw failure;
    return Screen ? <Screen /> : <Loading />;
  };
