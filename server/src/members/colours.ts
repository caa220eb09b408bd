/** Far apart in hue, and each dark enough for white text (4.5 to 1). */
export const COLOURS = [
  '#1d4ed8',
  '#b45309',
  '#047857',
  '#a21caf',
  '#be123c',
  '#0e7490',
  '#4d7c0f',
  '#6d28d9',
  '#475569',
  '#7c2d12',
  '#1e3a8a',
  '#854d0e',
  '#134e4a',
  '#831843',
  '#c2410c',
  '#4a044e',
] as const;

/** The first of the colours that the fewest members have. */
export function nextColour(taken: string[]): string {
  const uses = (colour: string) => taken.filter((one) => one === colour).length;
  return COLOURS.reduce((best, colour) =>
    uses(colour) < uses(best) ? colour : best,
  );
}
