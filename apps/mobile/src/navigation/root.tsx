import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ProjectPickerScreen } from '../screens/project-picker/project-picker-screen';
import { SignInScreen } from '../screens/sign-in/sign-in-screen';
import { currentProjectAtom, sessionAtom, themeAtom } from '../state/atoms';
import { ProjectContext, SessionContext, TodayContext } from '../state/contexts';
import { useClockDate } from '../state/use-now';
import { Column } from '../ui/layout';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';
import { ProjectNavigator } from './project-navigator';

function ProjectScreens({ timezone }: { timezone: string }): ReactElement {
  const today = useClockDate(timezone);
  return (
    <TodayContext value={today}>
      <ProjectNavigator />
    </TodayContext>
  );
}

function CurrentScreen(): ReactElement {
  const session = useAtomValue(sessionAtom);
  const project = useAtomValue(currentProjectAtom);
  return (
    <SessionContext value={session}>
      <ProjectContext value={project}>
        {project ? (
          // The key starts each project on Home, with no screen state from the previous one.
          <ProjectScreens key={project.id} timezone={project.timezone} />
        ) : (
          <SafeAreaView edges={['top']} style={{ flex: 1 }}>
            {session ? <ProjectPickerScreen /> : <SignInScreen />}
          </SafeAreaView>
        )}
      </ProjectContext>
    </SessionContext>
  );
}

export function Root(): ReactElement {
  const systemScheme = useColorScheme();
  const chosenTheme = useAtomValue(themeAtom);
  const scheme = chosenTheme === 'system' ? systemScheme : chosenTheme;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Column testID="app-root" isFlexible style={{ backgroundColor: theme.colors.background }}>
        <CurrentScreen />
      </Column>
    </ThemeContext>
  );
}
