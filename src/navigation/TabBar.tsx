import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/theme';

const ICON_SIZE = 24;

/** `badgeLabel` adds a dot to the icon, and is what screen readers say for it. */
export function createTabOptions(
  title: string,
  icon: IconName,
  badgeLabel?: string,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeLabel,
    tabBarAccessibilityLabel: badgeLabel ? `${title}, ${badgeLabel}` : title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'brand' : 'textSecondary'} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {Object.values(descriptors).map(({ route, options }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options.tabBarAccessibilityLabel}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.mark, isSelected && styles.selectedMark]} />
            <View>
              {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
              {options.tabBarBadge !== undefined && <View style={styles.dot} />}
            </View>
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.tiny, paddingBottom: spacing.small },
  mark: { width: 20, height: 2, marginBottom: spacing.tiny, borderRadius: 1 },
  selectedMark: { backgroundColor: colors.brand },
  dot: {
    position: 'absolute',
    top: 0,
    right: -2,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.statusDue,
  },
});
