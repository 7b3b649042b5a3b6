import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusLines } from '../components/status-lines';
import { HomeScreen } from '../screens/home/home-screen';
import { InspectionListScreen } from '../screens/inspections/inspection-list-screen';
import { ReportListScreen } from '../screens/reports/report-list-screen';
import type { TabParams } from '../screens/route-params';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { UploadsScreen } from '../screens/uploads/uploads-screen';
import { projectQueueAtom } from '../state/atoms';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Home: 'home',
  Report: 'file-document-edit',
  Inspections: 'clipboard-check',
  Uploads: 'cloud-upload',
  Settings: 'cog',
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unsentItems = useAtomValue(projectQueueAtom);
  const badgeColor = unsentItems.some((item) => item.state === 'failed') ? colors.danger : colors.warning;

  return (
    <>
      <StatusLines />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarLabelPosition: 'below-icon',
          tabBarIcon: ({ focused }) =>
            focused ? (
              <Icon name={TAB_ICONS[route.name]} color="primary" />
            ) : (
              <Icon name={`${TAB_ICONS[route.name]}-outline`} />
            ),
          // Five labels share the width, so they keep their size, as the system's own tab bars do.
          tabBarLabel: ({ focused }) => (
            <Text
              variant="captionStrong"
              color={focused ? 'primary' : 'textSecondary'}
              allowFontScaling={false}
              style={{ fontSize: 11, marginHorizontal: -8 }}
            >
              {t(`common.tabs.${route.name}`)}
            </Text>
          ),
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Report" component={ReportListScreen} />
        <Tab.Screen name="Inspections" component={InspectionListScreen} />
        <Tab.Screen
          name="Uploads"
          component={UploadsScreen}
          options={{
            tabBarBadge: unsentItems.length || undefined,
            tabBarBadgeStyle: { backgroundColor: badgeColor, color: colors.onPrimary },
          }}
        />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </>
  );
}
