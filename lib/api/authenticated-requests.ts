import { CanceledError, HttpStatusCode, type AxiosResponse } from 'axios';

import { createApiClient, type RequestConfig, type SendRequest } from './api-client';
import { getErrorStatus } from './api-error';
import type { Schemas } from './api-types';

export type Tokens = Schemas['Session'];

type AuthenticationOptions = {
  sendRequest: SendRequest;
  initialTokens: Tokens;
  /** Aborts when the session ends. No request starts and no response is delivered after that. */
  sessionSignal: AbortSignal;
  onTokensRefreshed: (tokens: Tokens) => Promise<void>;
  onRefreshRefused: () => Promise<void>;
};

function isUnauthorized(error: unknown): boolean {
  return getErrorStatus(error) === HttpStatusCode.Unauthorized;
}

/** Adds the bearer token of one session, and repeats a request once after a 401 and a token refresh. */
export function createAuthenticatedSender(options: AuthenticationOptions): SendRequest {
  const { sendRequest, sessionSignal } = options;
  let tokens = options.initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function sendInSession(config: RequestConfig): Promise<AxiosResponse> {
    if (sessionSignal.aborted) throw new CanceledError(`Session ended before request: url=${config.url}`);
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    const response = await sendRequest({ ...config, headers });
    if (sessionSignal.aborted) throw new CanceledError(`Session ended during request: url=${config.url}`);
    return response;
  }

  async function refreshTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const refreshedTokens = await createApiClient(sendInSession).post('/auth/refresh', { body });
      // Stored before first use: using the new tokens invalidates the previous refresh token.
      await options.onTokensRefreshed(refreshedTokens);
      tokens = refreshedTokens;
    } catch (error) {
      if (isUnauthorized(error) && !sessionSignal.aborted) await options.onRefreshRefused();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return async (config) => {
    const sentTokens = tokens;
    try {
      return await sendInSession(config);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (tokens === sentTokens) {
        pendingRefresh ??= refreshTokens();
        await pendingRefresh;
      }
      return sendInSession(config);
    }
  };
}
