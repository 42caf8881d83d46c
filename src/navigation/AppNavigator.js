import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon.js';
import { colors, fonts, TAB_BAR_HEIGHT } from '../ui/theme.js';
import { BackgroundTasks } from './BackgroundTasks.js';
import { TABS } from './screens.js';
import { TabStack } from './TabStack.js';

const Tab = createBottomTabNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.background,
    card: colors.bar,
    border: colors.border,
  },
};

export function AppNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isReady, setIsReady] = useState(false);

  function buildTabOptions(tab, route) {
    const isTabRoot = (getFocusedRouteNameFromRoute(route) ?? tab.name) === tab.name;
    return {
      headerShown: false,
      title: t(tab.labelKey),
      tabBarAccessibilityLabel: t(tab.labelKey),
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelStyle: styles.label,
      tabBarStyle: isTabRoot ? { height: TAB_BAR_HEIGHT + insets.bottom } : styles.hidden,
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      ),
    };
  }

  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={() => setIsReady(true)}>
      <Tab.Navigator>
        {TABS.map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={`${tab.name}Tab`}
            options={({ route }) => buildTabOptions(tab, route)}
          >
            {() => <TabStack tab={tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
  hidden: { display: 'none' },
});
