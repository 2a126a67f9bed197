import type { ReactNode } from 'react';

import { HomeContent } from '@/components/home/home-content';
import { HomeHeader } from '@/components/home/home-header';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { QueryContent } from '@/components/state/query-content';
import { Screen } from '@/design-system';
import { useHome } from '@/lib/home/use-home';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

export default function HomeScreen(): ReactNode {
  const homeQuery = useHome();
  const pullToRefresh = usePullToRefresh(homeQuery.refetch);

  return (
    <Screen
      edges={['top']}
      isScrollable
      {...pullToRefresh}
      header={
        <>
          <HomeHeader />
          <ConnectionBanner query={homeQuery} />
        </>
      }
    >
      <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => <HomeContent home={home} />}
      </QueryContent>
    </Screen>
  );
}
