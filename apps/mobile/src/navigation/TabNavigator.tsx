import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Cake from "lucide-react-native/icons/cake";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { CalendarScreen } from "../components/calendar/CalendarScreen";
import { Icon } from "../components/common/Icon";
import { EventListScreen } from "../components/events/EventListScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { WishListScreen } from "../components/wishes/WishListScreen";
import { useTheme } from "../theme/ThemeProvider";
import type { TabParamList } from "./routes";
import { useTabBarStyle } from "./useTabBarStyle";

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? "accent" : "mutedForeground"} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors, textStyles } = useTheme();
  const tabBarStyle = useTabBarStyle();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.mutedForeground,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: textStyles.tab,
        tabBarAllowFontScaling: false,
        tabBarStyle,
      }}
    >
      <Tab.Screen
        name="Events"
        component={EventListScreen}
        options={getTabOptions(t("tabs.events"), Cake)}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={getTabOptions(t("tabs.calendar"), CalendarDays)}
      />
      <Tab.Screen
        name="Wishes"
        component={WishListScreen}
        options={getTabOptions(t("tabs.wishes"), MessageCircleHeart)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("tabs.settings"), Settings)}
      />
    </Tab.Navigator>
  );
}
