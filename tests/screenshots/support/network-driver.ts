import type { Page, Request, Route } from '@playwright/test';

import { API_URL } from '@/tests/browser/support/addresses';

export type NetworkDriver = ReturnType<typeof createNetworkDriver>;

const JSON_PATH_PATTERN = /^\/(?!media)/;

function matchPath(pathPattern: RegExp) {
  return (url: URL) => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Injects faults into one page, unlike the server's fault switches, so that tests can run in parallel. */
export function createNetworkDriver(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const faultHandlers = {
    hang: (route: Route) => pendingRequests.delete(route.request()),
    offline: (route: Route) => route.abort(),
    serverError: (route: Route) =>
      route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: 'Injected fault' } }),
    refusal: (route: Route) =>
      route.fulfill({ status: 422, json: { code: 'VALIDATION_FAILED', message: 'Injected fault' } }),
    async dropResponse(route: Route) {
      await route.fetch();
      await route.abort();
    },
  };

  return {
    /** Does not count the requests that the `hang` fault holds. */
    countPendingRequests: () => pendingRequests.size,
    injectFault: (fault: keyof typeof faultHandlers, pathPattern = JSON_PATH_PATTERN) =>
      page.route(matchPath(pathPattern), faultHandlers[fault]),
    overrideResponse: (pathPattern: RegExp, changes: object) =>
      page.route(matchPath(pathPattern), async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
      }),
    transformResponses: (transformText: (text: string) => string) =>
      page.route(matchPath(JSON_PATH_PATTERN), async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          status: response.status(),
          contentType: 'application/json',
          body: transformText(await response.text()),
        });
      }),
    clearRoutes: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
