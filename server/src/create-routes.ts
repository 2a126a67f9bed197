import type { AppDependencies, Services } from './create-services';
import type { Route } from './http/route';
import { createAddressRoutes } from './modules/addresses/routes';
import { createAnalyticsIntegrationRoutes } from './modules/analytics/integration-routes';
import { createAnalyticsRoutes } from './modules/analytics/routes';
import { createAuthRoutes } from './modules/auth/routes';
import { createBranchIntegrationRoutes } from './modules/branches/integration-routes';
import { createBranchRoutes } from './modules/branches/routes';
import { createCartRoutes } from './modules/cart/routes';
import { createCategoryRoutes } from './modules/categories/routes';
import { createCustomerIntegrationRoutes } from './modules/customers/integration-routes';
import { createFeedbackIntegrationRoutes } from './modules/feedback/integration-routes';
import { createFeedbackRoutes } from './modules/feedback/routes';
import { createHomeRoutes } from './modules/home/routes';
import { createMediaIntegrationRoutes } from './modules/media/integration-routes';
import { createMediaRoutes } from './modules/media/routes';
import { createOfferIntegrationRoutes } from './modules/offers/integration-routes';
import { createOfferRoutes } from './modules/offers/routes';
import { createOrderIntegrationRoutes } from './modules/orders/integration-routes';
import { createOrderRoutes } from './modules/orders/routes';
import { createPricingIntegrationRoutes } from './modules/pricing/integration-routes';
import { createProductRoutes } from './modules/products/routes';
import { createQuickOrderRoutes } from './modules/quick-order/routes';
import { createQuoteIntegrationRoutes } from './modules/quotes/integration-routes';
import { createQuoteRoutes } from './modules/quotes/routes';
import { createSearchRoutes } from './modules/search/routes';
import { createStockIntegrationRoutes } from './modules/stock/integration-routes';
import { createStockRoutes } from './modules/stock/routes';
import { createSystemRoutes } from './modules/system/routes';
import { createUserRoutes } from './modules/users/routes';
import { createWatchListRoutes } from './modules/watch-lists/routes';

export function createRoutes(services: Services, { config, databases }: AppDependencies): Route[] {
  return [
    ...createSystemRoutes(config, databases),
    ...createAuthRoutes(services, config),
    ...createUserRoutes(services),
    ...createSearchRoutes(services),
    ...createProductRoutes(services),
    ...createStockRoutes(services),
    ...createMediaRoutes(services),
    ...createHomeRoutes(services),
    ...createOfferRoutes(services),
    ...createCategoryRoutes(services),
    ...createBranchRoutes(services),
    ...createAddressRoutes(services),
    ...createCartRoutes(services),
    ...createQuickOrderRoutes(services),
    ...createOrderRoutes(services),
    ...createQuoteRoutes(services),
    ...createWatchListRoutes(services),
    ...createFeedbackRoutes(services),
    ...createAnalyticsRoutes(services),
    ...createBranchIntegrationRoutes(services),
    ...createCustomerIntegrationRoutes(services),
    ...createPricingIntegrationRoutes(services),
    ...createStockIntegrationRoutes(services),
    ...createOfferIntegrationRoutes(services),
    ...createMediaIntegrationRoutes(services),
    ...createOrderIntegrationRoutes(services),
    ...createQuoteIntegrationRoutes(services),
    ...createFeedbackIntegrationRoutes(services),
    ...createAnalyticsIntegrationRoutes(services),
  ];
}
