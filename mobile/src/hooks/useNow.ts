import type { Day } from '@barbershop/rules/records';
import { MINUTE, dayOf } from '@barbershop/rules/time';
import { useSyncExternalStore } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { now } from '@/src/services/device';
import { useDevice } from '@/src/store/useDevice';

const TICK_MS = 1000;

/** A sync can correct the clock, so that counts as a tick too. */
function onTick(tick: () => void): () => void {
  const timer = setInterval(tick, TICK_MS);
  const unsubscribe = useDevice.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const thisMinute = (): number => Math.floor(now() / MINUTE) * MINUTE;

/** The current minute by the server's clock. */
export const useNow = (): number => useSyncExternalStore(onTick, thisMinute);

/** The shop's date, which turns at the shop's midnight. */
export function useToday(): Day {
  const zone = useBook((book) => book.shop.timeZone);
  return useSyncExternalStore(onTick, () => dayOf(now(), zone));
}
