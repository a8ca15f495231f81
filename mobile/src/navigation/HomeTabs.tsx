import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { ScreenProps, TabRoutes } from '../core/routes';
import { ChatsScreen } from '../features/chat';
import { CommunitiesScreen } from '../features/communities';
import { CrewScreen } from '../features/crew';
import { useIncomingDocument } from '../features/files';
import { ActivityScreen, useReminders } from '../features/hangs';
import { usePendingLink } from '../features/links';
import { MapScreen } from '../features/map';
import { ProfileScreen } from '../features/profile';
import { useNotificationRouting } from '../features/updates';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactElement {
  usePendingLink(navigation);
  useNotificationRouting(navigation);
  useIncomingDocument();
  useReminders();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Communities" component={CommunitiesScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Chats" component={ChatsScreen} />
      <Tabs.Screen name="Crew" component={CrewScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
