import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyHseFormScreen } from '../screens/daily-hse/daily-hse-form-screen';
import { EventFormScreen } from '../screens/event/event-form-screen';
import { ActionScreen } from '../screens/follow-up/action-screen';
import { EntryFormScreen } from '../screens/follow-up/entry-form-screen';
import { WorkLogReviewScreen } from '../screens/follow-up/work-log-review-screen';
import { InspectionScreen } from '../screens/inspections/inspection-screen';
import { NcrFormScreen } from '../screens/ncr/ncr-form-screen';
import { ProjectPickerScreen } from '../screens/project-picker/project-picker-screen';
import { ReportDetailScreen } from '../screens/report-detail/report-detail-screen';
import type { ScreenProps, StackParams } from '../screens/route-params';
import { SignInScreen } from '../screens/sign-in/sign-in-screen';
import { WorkLogFormScreen } from '../screens/work-log/work-log-form-screen';
import { useTheme } from '../ui/theme';
import { HeaderTitle } from './header-title';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

export function ProjectNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: { ...colors, card: colors.surface, border: colors.divider, notification: colors.danger },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerTitle: ({ children }) => <HeaderTitle title={children} />,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          // The menu would leave a changed form without the question that `usePreventRemove` asks.
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: '' }} />
        <Stack.Screen name="ProjectPicker" options={{ headerTitle: '' }}>
          {({ navigation }: ScreenProps<'ProjectPicker'>) => (
            <ProjectPickerScreen onKeepProject={() => navigation.popTo('Tabs', { screen: 'Home' })} />
          )}
        </Stack.Screen>
        <Stack.Screen name="SignIn" options={{ title: '' }}>
          {({ navigation }: ScreenProps<'SignIn'>) => <SignInScreen onSignedIn={() => navigation.goBack()} />}
        </Stack.Screen>
        <Stack.Screen
          name="EventForm"
          component={EventFormScreen}
          options={{ title: t('labels.reportType.qhsse_event') }}
        />
        <Stack.Screen
          name="DailyHseForm"
          component={DailyHseFormScreen}
          options={{ title: t('labels.reportType.daily_hse') }}
        />
        <Stack.Screen name="NcrForm" component={NcrFormScreen} options={{ title: t('labels.reportType.ncr') }} />
        <Stack.Screen
          name="WorkLogForm"
          component={WorkLogFormScreen}
          options={{ title: t('labels.reportType.work_log') }}
        />
        <Stack.Screen
          name="Inspection"
          component={InspectionScreen}
          options={{ title: t('labels.reportType.inspection') }}
        />
        <Stack.Screen
          name="ReportDetail"
          component={ReportDetailScreen}
          options={{ title: t('reports.detailTitle') }}
        />
        <Stack.Screen
          name="EntryForm"
          component={EntryFormScreen}
          options={({ route }) => ({ title: t(`followUp.type.${route.params.input.change.type}`) })}
        />
        <Stack.Screen name="Action" component={ActionScreen} options={{ title: t('followUp.myActions') }} />
        <Stack.Screen name="WorkLogReview" component={WorkLogReviewScreen} options={{ title: '' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
