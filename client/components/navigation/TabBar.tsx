import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useUnreadTotal } from '@/components/messages/useUnreadTotal';
import { useTurnCount } from '@/components/trades/useTurnCount';
import { CountBadge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TABS, type Tab } from '@/constants/routes';

const ICONS: Record<Tab, IconName> = {
  Storage: 'archive',
  Wishlist: 'heart',
  Search: 'magnify',
  Trades: 'swap-horizontal',
  Messages: 'message',
};

const CAPSULE_HEIGHT = 62;
const TAB_PERCENT = 100 / TABS.length;

/** How much of the screen's bottom the bar covers. */
export function tabBarHeight(bottomInset: number): number {
  return CAPSULE_HEIGHT + Math.max(bottomInset, 12);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const turns = useTurnCount();
  const unread = useUnreadTotal();
  const badges: Partial<Record<Tab, [count: number, meaning: string]>> = {
    Trades: [turns, 'waiting for you'],
    Messages: [unread, 'unread'],
  };
  const current = state.index;
  const underline = useAnimatedStyle(() => ({
    left: withTiming(`${current * TAB_PERCENT}%` as const, { duration: 180 }),
  }));

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={{ height: tabBarHeight(insets.bottom) }}
    >
      <LinearGradient
        colors={[`${PALETTE.page}00`, PALETTE.page]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="w-full max-w-[480px] rounded-full border border-edge bg-field px-2"
        style={{ height: CAPSULE_HEIGHT }}
      >
        <View role="tablist" aria-label="Sections" className="flex-1 flex-row">
          {state.routes.map((route, index) => {
            const tab = TABS[index]!;
            const selected = index === current;
            const [count = 0, meaning] = badges[tab] ?? [];
            const color = selected ? TONES.brand.hue : PALETTE.muted;
            const open = (): void => {
              const { defaultPrevented } = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!selected && !defaultPrevented) navigation.navigate(route.name);
            };
            return (
              <Touchable
                key={tab}
                role="tab"
                label={count > 0 ? `${tab}, ${count} ${meaning}` : tab}
                aria-selected={selected}
                onPress={open}
                className="flex-1 items-center justify-center gap-0.5"
              >
                <Icon name={ICONS[tab]} size={22} color={color} />
                <Text allowFontScaling={false} className="text-[11px] font-semibold" style={{ color }}>
                  {tab}
                </Text>
                <View className="absolute left-1/2 top-1 ml-1">
                  <CountBadge count={count} />
                </View>
              </Touchable>
            );
          })}
          <Animated.View
            style={[
              { position: 'absolute', bottom: 4, width: `${TAB_PERCENT}%`, alignItems: 'center' },
              underline,
            ]}
          >
            <View className="h-[3px] w-7 rounded-full bg-brand" />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
