import { create } from 'zustand';

/** What only the web app meets. Each is the action that resolves it, or null. */
interface BrowserState {
  /** Another tab has the shop open. */
  takeOver: (() => void) | null;
  /** A new release is downloaded and waiting. */
  update: (() => void) | null;
}

export const useBrowser = create<BrowserState>(() => ({
  takeOver: null,
  update: null,
}));
