import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/src/constants/theme';

export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
});
