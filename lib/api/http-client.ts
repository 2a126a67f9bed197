import { create as createAxios } from 'axios';

import type { ConnectivityStore } from '../connectivity/connectivity-store';
import type { SendRequest } from './api-client';
import { getErrorStatus, isConnectionError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every request goes through this function, and its outcome sets `isOffline`. */
export function createRequestSender(apiBaseUrl: string, connectivityStore: ConnectivityStore): SendRequest {
  const axios = createAxios({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Express parses repeated keys as an array, but not bracket notation.
    paramsSerializer: { indexes: null },
  });

  return async (config) => {
    try {
      const response = await axios.request(config);
      connectivityStore.setState({ isOffline: false });
      return response;
    } catch (error) {
      if (isConnectionError(error)) connectivityStore.setState({ isOffline: true });
      if (getErrorStatus(error) !== undefined) connectivityStore.setState({ isOffline: false });
      throw error;
    }
  };
}
