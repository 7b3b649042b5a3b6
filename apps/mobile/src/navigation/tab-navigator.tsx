import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeScreen } from '../screens/home/home-screen';
import { InspectionListScreen } from '../screens/inspections/inspection-list-screen';
import { ReportListScreen } from '../screens/reports/report-list-screen';
import type { TabParams } from '../screens/route-params';
import { Icon, type IconName } from '../ui/icon';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-outline',
  Report: 'file-document-edit-outline',
  Inspections: 'clipboard-check-outline',
  Uploads: 'cloud-upload-outline',
  Settings: 'cog-outline',
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        headerShown: false,
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} color={focused ? 'primary' : 'textSecondary'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Report" component={ReportListScreen} />
      <Tab.Screen name="Inspections" component={InspectionListScreen} />
    </Tab.Navigator>
  );
}
