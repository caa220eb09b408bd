import { useEffect, useId } from 'react';
import { create } from 'zustand';

type Kind = 'toast' | 'dialog' | 'sheet';

const useLayers = create<Record<Kind, string[]>>(() => ({
  toast: [],
  dialog: [],
  sheet: [],
}));

/** Stands on top of its kind's pile for as long as it is `present`. */
function useLayer(kind: Kind, present: boolean): string {
  const id = useId();
  useEffect(() => {
    if (!present) return;
    useLayers.setState((all) => ({ [kind]: [...all[kind], id] }));
    return () =>
      useLayers.setState((all) => ({
        [kind]: all[kind].filter((other) => other !== id),
      }));
  }, [id, kind, present]);
  return id;
}

/**
 * A native modal covers everything outside it, so the root and every sheet
 * each have a host for toasts and dialogs. Only the newest one draws.
 */
export function useTopLayer(kind: Kind, root: boolean): boolean {
  const id = useLayer(kind, !root);
  return useLayers((all) => all[kind].at(-1) === (root ? undefined : id));
}

/** Whether another sheet has opened over this one. */
export function useCoveredSheet(visible: boolean): boolean {
  const id = useLayer('sheet', visible);
  return useLayers((all) => all.sheet.slice(0, -1).includes(id));
}
