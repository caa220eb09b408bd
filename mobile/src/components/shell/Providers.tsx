import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DialogHost } from '@/src/components/common/DialogHost';
import { ToastHost } from '@/src/components/common/ToastHost';
import { View } from '@/src/components/host/View';
import { DARK, LIGHT } from '@/src/constants/theme';
import { ThemeContext } from '@/src/hooks/useTheme';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const base = theme.dark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: theme.colors.page };
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={{ ...base, colors }}>
        <StatusBar style="auto" />
        <View style={[styles.page, { backgroundColor: theme.colors.page }]}>
          {children}
        </View>
        <DialogHost root />
        <ToastHost root />
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
