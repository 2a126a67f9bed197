import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BiometricOffer } from '@/components/account/biometric-offer';
import { BackgroundSync } from '@/components/app/background-sync';
import { TabBar } from '@/components/app/tab-bar';
import { OrderOutcomeDialog } from '@/components/checkout/order-outcome-dialog';

// A deep link to a shared route opens in the group that sorts first. The underscore makes that Home.
export const unstable_settings = { anchor: '(_home)' };

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export default function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs backBehavior="initialRoute" screenOptions={{ headerShown: false }} tabBar={renderTabBar} />
      <BackgroundSync />
      <BiometricOffer />
      <OrderOutcomeDialog />
    </>
  );
}
