import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE, TARGET } from '@/src/constants/theme';
import { RoomTaken } from '@/src/hooks/agenda/useBoardSize';
import {
  useAgendaBanners,
  type AgendaBanner,
} from '@/src/hooks/banners/useAgendaBanners';
import { BannerPill } from './BannerPill';

const PADDING = 6;

/** Puts the banners below the board, which learns their height before it is first drawn. */
export function AgendaBanners({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const banners = useAgendaBanners();
  return (
    <RoomTaken value={banners.length ? TARGET + 2 * PADDING : 0}>
      {children}
      <BannerLine banners={banners} />
    </RoomTaken>
  );
}

/** One line however many there are, so that the schedule keeps its size. */
function BannerLine({
  banners,
}: {
  banners: AgendaBanner[];
}): ReactElement | null {
  if (!banners.length) return null;
  const alone = banners.length === 1;
  const pills = banners.map((banner) => (
    <BannerPill key={banner.label} banner={banner} alone={alone} />
  ));
  if (alone) return <View style={styles.line}>{pills}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.line, styles.fills]}
      >
        {pills}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: PADDING,
  },
  fills: { flexGrow: 1 },
});
