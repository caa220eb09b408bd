import { HOUR } from '@barbershop/rules/time';
import { Fragment, type ReactElement } from 'react';
import { faded } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { boxOf, lineAt, type Grid } from '@/src/lib/agenda/grid';
import type { Lane } from '@/src/lib/agenda/plan';
import { hoursIn } from '@/src/lib/agenda/window';
import { groundOf } from './ground';
import { Patch } from './Patch';

/** Working time is bright, the rest is shaded and named, and lines mark the half hours. */
export function Backdrop({
  lanes,
  grid,
}: {
  lanes: Lane[];
  grid: Grid;
}): ReactElement {
  const theme = useTheme();
  const { open, shut } = groundOf(theme);
  const zone = useBook((book) => book.shop.timeZone);
  const hours = hoursIn(grid.window, zone);
  const halves = hours
    .map((at) => at + HOUR / 2)
    .filter((at) => at < grid.window.end);
  const names = {
    closed: t('agenda.shade.closed'),
    off: t('agenda.shade.off'),
    break: t('agenda.shade.break'),
  };
  return (
    <>
      {lanes.map(({ member, shades }, index) => (
        <Fragment key={member.id}>
          <Patch {...boxOf(grid, index, grid.window)} color={open} />
          {shades.map((shade, n) => (
            <Patch
              key={n}
              {...boxOf(grid, index, shade)}
              color={shut}
              caption={names[shade.kind]}
              rows={grid.rows}
            />
          ))}
        </Fragment>
      ))}
      {[...hours, ...halves].map((at, n) => (
        <Patch
          key={n}
          {...lineAt(grid, lanes.length, at, 1)}
          color={faded(theme.colors.outline, n < hours.length ? 0.3 : 0.12)}
        />
      ))}
    </>
  );
}
