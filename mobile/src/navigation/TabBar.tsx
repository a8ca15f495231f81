/** The stock tab bar gives six equal widths, and "Communities" does not fit a sixth of 360 points. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge, Tappable, Text } from '../components/ui';
import type { TabRoutes } from '../core/routes';
import { colors, space, TOUCH_TARGET } from '../core/theme';
import { useUnreadMessageCount } from '../features/chat';
import { t } from '../i18n';
import { withUnread } from '../utils/words';

// iOS has no trait for a tab, and would announce no role at all.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Activity: CalendarHeart,
  Communities: Building,
  Map: MapIcon,
  Chats: MessageCircle,
  Crew: Users,
  Profile: CircleUser,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadMessages = useUnreadMessageCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const Icon = ICONS[name];
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.textTertiary;
        const count = name === 'Chats' ? unreadMessages : 0;
        return (
          <Tappable
            key={route.key}
            role={TAB_ROLE}
            aria-label={withUnread(t(`tabs.${name}`), count)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </Text>
            <View style={styles.count}>
              <CountBadge count={count} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: 6,
  },
  count: { position: 'absolute', top: 3, left: '54%' },
});
