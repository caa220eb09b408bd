import type { Theme } from '@/src/constants/theme';

/** In both schemes, time that can be booked is the lighter. */
export const groundOf = ({
  colors,
  dark,
}: Theme): { open: string; shut: string } =>
  dark
    ? { open: colors.card, shut: colors.fill }
    : { open: colors.card, shut: colors.fillStrong };
