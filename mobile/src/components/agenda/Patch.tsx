import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import type { Box } from '@/src/lib/agenda/grid';
import { Captions } from './Captions';

interface Props extends Box {
  color: string;
  caption?: string;
  rows?: boolean;
}

/** A rectangle of the board's background. Most stay the same from day to day. */
export const Patch = memo(function Patch({
  color,
  caption,
  rows = false,
  ...box
}: Props): ReactElement {
  return (
    <View style={[styles.patch, box, { backgroundColor: color }]}>
      {caption && (
        <Captions
          text={caption}
          rows={rows}
          width={box.width}
          height={box.height}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ patch: { position: 'absolute' } });
