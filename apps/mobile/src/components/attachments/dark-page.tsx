import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DARK_THEME, ThemeContext } from '../../ui/theme';

/** The page around a photo or a viewfinder, which is dark in either theme. */
export function DarkPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.page}>{children}</SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: DARK_THEME.colors.background } });
