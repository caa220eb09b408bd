/** The app's one `Device`, wired to the phone's storage, network and clock. */
import type { Book } from '@barbershop/sync/book';
import type { Change } from '@barbershop/sync/change';
import { Device } from '@barbershop/sync/device';
import type { Saved, SaveOptions } from '@barbershop/sync/engine';
import { Unreachable } from '@barbershop/sync/errors';
import type { Notice } from '@barbershop/sync/settle';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { loadServerAddress } from '@/src/services/server-address';
import { transport } from '@/src/services/transport';
import { useDevice } from '@/src/store/useDevice';

export const newId = (): string => randomUUID();

const noticeHandlers = new Set<(notice: Notice) => void>();

/** Hears of late changes that became a conflict or were refused. */
export function onNotice(handler: (notice: Notice) => void): () => void {
  noticeHandlers.add(handler);
  return () => void noticeHandlers.delete(handler);
}

export const device = new Device(
  {
    storage: AsyncStorage,
    transport,
    newId,
    clock: {
      now: () => Date.now(),
      after(ms, run) {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
      },
    },
  },
  {
    changed: (state) => useDevice.setState(state),
    noticed: (notice) => noticeHandlers.forEach((handler) => handler(notice)),
  },
);

let listensWhileHidden = false;

/** Holds the long poll in the background too, where nothing else can bring news. */
export function listenWhileHidden(wanted: boolean): void {
  listensWhileHidden = wanted;
}

AppState.addEventListener('change', (state) =>
  device.engine?.pacer.setActive(state !== 'background' || listensWhileHidden),
);

export async function startDevice(): Promise<void> {
  await loadServerAddress();
  await device.start();
}

/** The server's time as last learnt. Use it in place of `Date.now()`. */
export const now = (): number => device.now();

/** The book at this moment, for event handlers. Components use `useBook`. */
export function currentBook(): Book {
  const { book } = device.state;
  if (!book) throw new Unreachable();
  return book;
}

/** Stores the changes together and shows them; see `Engine.save`. */
export async function save(
  changes: Change[],
  options?: SaveOptions,
): Promise<Saved> {
  if (!device.engine) throw new Unreachable();
  return device.engine.save(changes, options);
}
