import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/design-system';

/** The first screen of each tab. It lies below a deep-linked screen, so that Back has a target. */
export const unstable_settings = {
  _home: { anchor: 'index' },
  catalog: { anchor: 'catalog/index' },
  'watch-lists': { anchor: 'watch-lists/index' },
  orders: { anchor: 'orders/index' },
  cart: { anchor: 'cart/index' },
};

const ROUTES_WITH_OWN_HEADER = new Set([
  'search',
  ...Object.values(unstable_settings).map((tab) => tab.anchor),
]);

export default function TabStackLayout(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...stackOptions,
        title: '',
        headerShown: !ROUTES_WITH_OWN_HEADER.has(route.name),
      })}
    />
  );
}
