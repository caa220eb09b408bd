import { useEffect, useId } from 'react';
import { create } from 'zustand';

type Kind = 'toast' | 'dialog';

const useLayers = create<Record<Kind, string[]>>(() => ({
  toast: [],
  dialog: [],
}));

/**
 * A native modal covers everything outside it, so the root and every sheet
 * each have a host for toasts and dialogs. Only the newest one draws.
 */
export function useTopLayer(kind: Kind, root: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (root) return;
    useLayers.setState((all) => ({ [kind]: [...all[kind], id] }));
    return () =>
      useLayers.setState((all) => ({
        [kind]: all[kind].filter((other) => other !== id),
      }));
  }, [id, kind, root]);
  return useLayers((all) => all[kind].at(-1) === (root ? undefined : id));
}
