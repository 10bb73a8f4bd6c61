import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { AppointmentsScreen } from "@/app/appointments/appointments-screen";
import { ClientHomeScreen } from "@/app/appointments/client-home-screen";
import { BusinessScreen } from "@/app/business/business-screen";
import { CalendarScreen } from "@/app/calendar/calendar-screen";
import { ClientsScreen } from "@/app/clients/clients-screen";
import { BusinessHomeScreen } from "@/app/home/business-home-screen";
import { InboxScreen } from "@/app/inbox/inbox-screen";
import { useUnreadBadge } from "@/app/inbox/use-unread-badge";
import { SettingsScreen } from "@/app/settings/settings-screen";
import { MeScreen } from "@/app/team/me-screen";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icon-name";
import { useAppSelector } from "@/hooks/use-store";
import { selectMembership } from "@/lib/store/account-slice";
import type { Membership } from "@/shared/schemas/user";
import type { TabParamList } from "./stack";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={26} color={focused ? "primaryText" : "textSecondary"} />,
  };
}

function BusinessTabs({ membership }: { membership: Membership }): ReactNode {
  const unreadBadge = useUnreadBadge(membership.businessId);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={BusinessHomeScreen} options={buildTabOptions("Home", "home")} />
      <Tab.Screen
        name="CalendarTab"
        component={CalendarScreen}
        options={buildTabOptions("Calendar", "calendar-today")}
      />
      <Tab.Screen name="ClientsTab" component={ClientsScreen} options={buildTabOptions("Clients", "people")} />
      <Tab.Screen
        name="InboxTab"
        component={InboxScreen}
        options={{ ...buildTabOptions("Inbox", "notifications"), tabBarBadge: unreadBadge }}
      />
      {membership.role === "owner" ? (
        <Tab.Screen name="BusinessTab" component={BusinessScreen} options={buildTabOptions("Business", "storefront")} />
      ) : (
        <Tab.Screen name="MeTab" component={MeScreen} options={buildTabOptions("Me", "person")} />
      )}
    </Tab.Navigator>
  );
}

function ClientTabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={ClientHomeScreen} options={buildTabOptions("Home", "home")} />
      <Tab.Screen
        name="AppointmentsTab"
        component={AppointmentsScreen}
        options={buildTabOptions("Appointments", "event")}
      />
      <Tab.Screen name="SettingsTab" component={SettingsScreen} options={buildTabOptions("Settings", "settings")} />
    </Tab.Navigator>
  );
}

export function Tabs(): ReactNode {
  const membership = useAppSelector(selectMembership);
  return membership ? <BusinessTabs key={membership.businessId} membership={membership} /> : <ClientTabs />;
}
