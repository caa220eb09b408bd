import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { DialogHost } from './DialogHost';
import { Footer, type Summary } from './Footer';
import { SheetBody } from './SheetBody';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface Props extends SheetFrameProps {
  /** False for a sheet with its own list: no scrolling and no padding. */
  scroll?: boolean;
  /** Stays between the title and the scrolling part. */
  pinned?: ReactNode;
  footer?: ReactNode;
  summary?: Summary;
}

export function Sheet({
  scroll = true,
  pinned,
  footer,
  summary,
  children,
  ...frame
}: Props): ReactElement {
  return (
    <SheetFrame {...frame}>
      {pinned && <View style={styles.pinned}>{pinned}</View>}
      {scroll ? <SheetBody>{children}</SheetBody> : children}
      {footer && <Footer summary={summary}>{footer}</Footer>}
      <DialogHost />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  pinned: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
