import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const ICON_SIZE = 17;
const MAX_BADGE_COUNT = 99;

/** Builds a tab's `tabBarIcon` option. */
export function createTabIcon(name: IconName) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} size={ICON_SIZE} color={focused ? 'success' : 'tertiary'} />;
  };
}

/** Reads each tab's `title`, icon, badge and accessibility label options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge: badge,
          tabBarBadgeStyle,
          tabBarAccessibilityLabel,
        } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? 'success' : 'tertiary';
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={focused}
            aria-label={
              tabBarAccessibilityLabel ??
              (badge ? t('components.tabWithBadge', { label: title, badge }) : title)
            }
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, focused && styles.focusedPill]}>
              {tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
              {badge ? (
                <View style={[styles.badge, tabBarBadgeStyle]}>
                  <Text variant="label" color="card" align="center">
                    {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text variant="label" color={color} numberOfLines={1}>
              {title}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  focusedPill: { backgroundColor: tints.success },
  badge: {
    position: 'absolute',
    top: -3,
    right: 4,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.critical,
  },
}));
