/** A first guess to correct: `marco.bell7@…` gives "Marco Bell". */
export const nameFromEmail = (email: string | null): string =>
  (email ?? '')
    .replace(/[+@].*/, '')
    .split(/[\d._-]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .trim();
