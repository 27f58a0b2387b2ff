import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@app/components/Glyph';
import { ScreenBannerContext } from '@app/components/ScreenLayout';
import { AccountMenuScreen } from '@app/features/account/screens/AccountMenuScreen';
import { useUnreadCount } from '@app/features/chat/hooks/useUnreadCount';
import { InboxScreen } from '@app/features/chat/screens/InboxScreen';
import { ItemListScreen } from '@app/features/items/screens/ItemListScreen';
import { OfflineBanner } from '@app/features/offline/components/OfflineBanner';
import { OrgHomeScreen } from '@app/features/orgs/screens/OrgHomeScreen';
import { useTheme } from '@app/theme/useTheme';
import { formatBadgeCount } from '@app/utils/formatCounts';

import type { TabRouteParams } from './RootStack';
import { useStackScreenOptions } from './useStackScreenOptions';

const Tabs = createBottomTabNavigator<TabRouteParams>();
const HeaderStack = createNativeStackNavigator();

/** A stack of one screen: the native large title and search bar exist only inside a stack. */
function TabRoot({ component }: { component: ComponentType }) {
  return (
    // A tab has the banner above the tab bar instead.
    <ScreenBannerContext value={null}>
      <HeaderStack.Navigator screenOptions={useStackScreenOptions()}>
        <HeaderStack.Screen name="TabRoot" component={component} />
      </HeaderStack.Navigator>
    </ScreenBannerContext>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <OfflineBanner />
      <BottomTabBar {...props} />
    </>
  );
}

function buildTabOptions(
  title: string,
  focusedIcon: GlyphName,
  icon: GlyphName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Glyph name={focused ? focusedIcon : icon} size={26} color={color} />
    ),
  };
}

export function MainTabs() {
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
  };

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, as the system's tab bars do.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: [styles.badge, { color: colors.onError }],
      }}
    >
      <Tabs.Screen
        name="ItemsTab"
        options={buildTabOptions('Items', 'tag-multiple', 'tag-multiple-outline')}
      >
        {() => <TabRoot component={ItemListScreen} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="InboxTab"
        options={{
          ...buildTabOptions('Inbox', 'message-text', 'message-text-outline'),
          ...unreadOptions,
        }}
      >
        {() => <TabRoot component={InboxScreen} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="OrgTab"
        options={buildTabOptions('Organization', 'office-building', 'office-building-outline')}
      >
        {() => <TabRoot component={OrgHomeScreen} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="MoreTab"
        options={buildTabOptions(
          'More',
          'dots-horizontal-circle',
          'dots-horizontal-circle-outline',
        )}
      >
        {() => <TabRoot component={AccountMenuScreen} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { end: -7, minWidth: 18, height: 18, lineHeight: 18, fontSize: 12, fontWeight: '600' },
});
