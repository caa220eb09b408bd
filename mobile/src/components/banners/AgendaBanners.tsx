import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useAgendaBanners } from '@/src/hooks/banners/useAgendaBanners';
import { BannerPill } from './BannerPill';

/** One line however many there are, so that the schedule keeps its size. */
export function AgendaBanners(): ReactElement | null {
  const banners = useAgendaBanners();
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
    paddingVertical: 6,
  },
  fills: { flexGrow: 1 },
});
