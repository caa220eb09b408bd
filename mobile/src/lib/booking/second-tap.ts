import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;

export const useShielded = create(() => false);

/** For the moment that a form closes: where Save was, there is now a tab or Check in. */
export function catchSecondTap(): void {
  useShielded.setState(true);
  setTimeout(() => useShielded.setState(false), DOUBLE_TAP_MS);
}
