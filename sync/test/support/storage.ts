const never = () => new Promise(() => {});

/**
 * A device's storage for one run of the app. `disk` outlives it. The app can be
 * killed between any two keys, and `quota` counts characters as browsers do.
 */
export function memoryStorage(disk = new Map(), quota = Infinity) {
  const used = () =>
    [...disk].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  const mayWrite = () => storage.writesLeft-- > 0;
  const storage = {
    disk,
    quota,
    writesLeft: Infinity,
    written: [],
    used,
    get dead() {
      return storage.writesLeft < 0;
    },
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    async setItem(key, value) {
      if (!mayWrite()) return never();
      const growth = value.length - (disk.get(key)?.length ?? -key.length);
      if (
        storage.quota < Infinity &&
        growth > 0 &&
        used() + growth > storage.quota
      ) {
        throw new Error('QuotaExceededError');
      }
      disk.set(key, value);
      storage.written.push([key, value.length]);
    },
    async multiRemove(keys) {
      if (!keys.length) throw new Error('Invalid key');
      for (const key of keys) {
        if (!mayWrite()) return never();
        disk.delete(key);
      }
    },
  };
  return storage;
}
