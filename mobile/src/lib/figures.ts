/** Rates and averages in words. A dash stands for nothing to count. */
export const NOTHING = '–';

export const percent = (rate: number | null): string =>
  rate === null ? NOTHING : `${Math.round(rate * 1000) / 10}%`;

export const oneDecimal = (average: number | null): string =>
  average === null ? NOTHING : (Math.round(average * 10) / 10).toFixed(1);
