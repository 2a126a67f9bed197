import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, useTheme, useToast } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

import { TabBarItem } from './tab-bar-item';

const TABS = [
  { routeName: '(_home)', labelKey: 'home', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: '(catalog)', labelKey: 'catalog', icon: 'grid-outline', selectedIcon: 'grid' },
  { routeName: '(watch-lists)', labelKey: 'watchLists', icon: 'bookmark-outline', selectedIcon: 'bookmark' },
  { routeName: '(orders)', labelKey: 'orders', icon: 'receipt-outline', selectedIcon: 'receipt' },
  { routeName: '(cart)', labelKey: 'cart', icon: 'cart-outline', selectedIcon: 'cart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const { hideToast } = useToast();
  const cartLineCount = useCart((cart) => cart.lines.length);
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    hideToast();
    // On this event the selected tab's stack returns to its first screen.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderTopColor: colors.border },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => (
          <TabBarItem
            key={routeName}
            label={t.common.tabs[labelKey]}
            icon={routeName === selectedRouteName ? selectedIcon : icon}
            itemCount={labelKey === 'cart' ? cartLineCount : 0}
            isSelected={routeName === selectedRouteName}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.formWidth },
});
