import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import type { Size } from '@/src/lib/agenda/grid';

/** Less than a phone's width, so that one is in view wherever a long stretch is scrolled to. */
const EVERY = 240;
const SHORTEST = { across: 40, down: 18 };

interface Props extends Size {
  text: string;
  rows: boolean;
}

/** Names a shaded stretch, over and over along it. */
export function Captions({ text, rows, width, height }: Props): ReactElement[] {
  const length = rows ? width : height;
  const room = length - (rows ? SHORTEST.across : SHORTEST.down);
  const count = room < 0 ? 0 : Math.max(1, Math.floor(length / EVERY + 0.6));
  const margin = Math.min(SPACE.sm, room / 2);
  return Array.from({ length: count }, (_, n) => (
    <Text
      key={n}
      aria-hidden
      variant="smallStrong"
      color="soft"
      numberOfLines={rows && width > 80 ? 3 : 1}
      style={[
        styles.caption,
        rows
          ? {
              left: n * EVERY + margin,
              top: 6,
              maxWidth: Math.min(EVERY, width - n * EVERY) - margin,
            }
          : { left: SPACE.md, right: SPACE.md, top: n * EVERY + margin },
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({ caption: { position: 'absolute' } });
