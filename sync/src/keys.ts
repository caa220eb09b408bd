/** Where things are in the device's storage. */
import type { Storage } from './ports';

/** Raise it, with a migration, whenever a stored key or value changes shape. */
export const FORMAT = 1;

export const FORMAT_KEY = 'barbershop/format';
export const SESSION_KEY = 'barbershop/session';

export const CACHES = 'barbershop/cache/';
export const cachePrefix = (memberId: string): string =>
  `${CACHES}${memberId}/`;
export const outboxPrefix = (memberId: string): string =>
  `barbershop/outbox/${memberId}/`;
/** Names the membership whose cache and outbox wait for this user. */
export const membershipKey = (userId: string): string =>
  `barbershop/member/${userId}`;

export async function keysUnder(
  storage: Storage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readKey(
  storage: Storage,
  key: string,
): Promise<string | null> {
  return (await storage.multiGet([key]))[0]?.[1] ?? null;
}

/** Android's store refuses an empty list of keys. */
export async function removeKeys(
  storage: Storage,
  keys: string[],
): Promise<void> {
  if (keys.length) await storage.multiRemove(keys);
}

export async function removeUnder(
  storage: Storage,
  prefix: string,
): Promise<void> {
  await removeKeys(storage, await keysUnder(storage, prefix));
}

/** The keys under `prefix` with their values, in key order. */
export async function readUnder(
  storage: Storage,
  prefix: string,
): Promise<[string, string][]> {
  const keys = (await keysUnder(storage, prefix)).sort();
  const pairs = keys.length ? await storage.multiGet(keys) : [];
  return pairs.flatMap(([key, value]) =>
    value === null ? [] : [[key, value]],
  );
}
