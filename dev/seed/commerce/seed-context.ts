import type { AxiosInstance } from 'axios';

import type { Session } from '@/server/src/modules/auth/schemas';

import type { AdjustableClock } from '../../server/adjustable-clock';
import { createApiClient } from '../../server/api-client';
import { TEST_LOGINS } from '../../test-logins';

export type SeedContext = {
  /** Client of the integration API. */
  erp: AxiosInstance;
  /** Returns an app API client of the established customer whose token is valid at the clock's time. */
  getBuyerClient: () => Promise<AxiosInstance>;
  /** Sets the API's clock, which backdates the requests that follow. */
  setTime: (time: Date) => void;
  /** The time that all seeded dates are relative to. */
  now: Date;
};

export function createSeedContext(baseUrl: string, apiKey: string, clock: AdjustableClock): SeedContext {
  const guest = createApiClient(baseUrl);
  let refreshToken: string | undefined;

  async function getBuyerClient(): Promise<AxiosInstance> {
    const { data: session } = await (refreshToken === undefined
      ? guest.post<Session>('/auth/login', TEST_LOGINS.established)
      : guest.post<Session>('/auth/refresh', { refreshToken }));
    refreshToken = session.refreshToken;
    return createApiClient(baseUrl, session.accessToken);
  }

  return {
    erp: createApiClient(baseUrl, apiKey),
    getBuyerClient,
    setTime: (time) => clock.setOffset(time.getTime() - Date.now()),
    now: clock.now(),
  };
}
