import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { OfflinePrefetcher } from '@/components/app/offline-prefetcher';
import { TabBar } from '@/components/app/tab-bar';
import { OrderOutcomeDialog } from '@/components/checkout/order-outcome-dialog';

export const unstable_settings = { anchor: '(home)' };

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export default function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs backBehavior="initialRoute" screenOptions={{ headerShown: false }} tabBar={renderTabBar} />
      <OfflinePrefetcher />
      <OrderOutcomeDialog />
    </>
  );
}
