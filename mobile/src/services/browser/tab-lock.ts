/** Tabs share one storage, so only the tab that holds this lock may use it. */
const LOCK = 'barbershop';

/** A page that is being reloaded may let go a moment after the new one asks. */
const HANDOVER_MS = 1500;

function hold(options: LockOptions, onLost: () => void): Promise<boolean> {
  return new Promise((answer) => {
    let held = false;
    navigator.locks
      .request(LOCK, options, (lock) => {
        held = lock !== null;
        answer(held);
        return held ? new Promise(() => undefined) : undefined;
      })
      .catch(() => (held ? onLost() : answer(false)));
  });
}

/** False if another tab has it. `onLost` runs when one takes it away. */
export async function claimTab(onLost: () => void): Promise<boolean> {
  if (await hold({ ifAvailable: true }, onLost)) return true;
  const patience = new AbortController();
  setTimeout(() => patience.abort(), HANDOVER_MS);
  return hold({ signal: patience.signal }, onLost);
}

/** Starts afresh, since the other tab may have changed the user or the release. */
export function takeOver(): void {
  void navigator.locks.request(LOCK, { steal: true }, () => location.reload());
}
