import type { Logger } from 'pino';
import type { Clock } from '@/domain/clock';
import type { Config } from './config';
import type { Databases } from './db/databases';
import { AddressService } from './modules/addresses/service';
import { AnalyticsService } from './modules/analytics/service';
import { ApiKeyService } from './modules/api-keys/service';
import { CredentialService } from './modules/auth/credential-service';
import { SessionService } from './modules/auth/session-service';
import { BranchService } from './modules/branches/service';
import { CartService } from './modules/cart/service';
import { CategoryService } from './modules/categories/service';
import { CustomerService } from './modules/customers/service';
import { FeedbackService } from './modules/feedback/service';
import { HomeService } from './modules/home/service';
import { MediaService } from './modules/media/service';
import { OfferService } from './modules/offers/service';
import { CheckoutService } from './modules/orders/checkout-service';
import { OrderHistoryService } from './modules/orders/history-service';
import { OrderRepository } from './modules/orders/repository';
import { OrderSearch } from './modules/orders/search';
import { OrderService } from './modules/orders/service';
import { PricingService } from './modules/pricing/service';
import { ProductRepository } from './modules/products/repository';
import { ProductService } from './modules/products/service';
import { ItemMatcher } from './modules/quick-order/item-matcher';
import { QuickOrderService } from './modules/quick-order/service';
import { QuoteRepository } from './modules/quotes/repository';
import { QuoteService } from './modules/quotes/service';
import { SearchService } from './modules/search/service';
import { StockService } from './modules/stock/service';
import { UserService } from './modules/users/service';
import { WatchListRepository } from './modules/watch-lists/repository';
import { WatchListService } from './modules/watch-lists/service';
import { createSupplierClock } from './supplier-clock';

export type AppDependencies = {
  config: Config;
  databases: Databases;
  clock: Clock;
  logger: Logger;
};

export type Services = {
  addresses: AddressService;
  analytics: AnalyticsService;
  apiKeys: ApiKeyService;
  branches: BranchService;
  cart: CartService;
  categories: CategoryService;
  checkout: CheckoutService;
  credentials: CredentialService;
  customers: CustomerService;
  feedback: FeedbackService;
  home: HomeService;
  media: MediaService;
  offers: OfferService;
  orderHistory: OrderHistoryService;
  orders: OrderService;
  pricing: PricingService;
  productRepository: ProductRepository;
  products: ProductService;
  quickOrder: QuickOrderService;
  quotes: QuoteService;
  search: SearchService;
  sessions: SessionService;
  stock: StockService;
  users: UserService;
  watchLists: WatchListService;
};

export function createServices(dependencies: AppDependencies): Services {
  const { config } = dependencies;
  const { commerce, catalog } = dependencies.databases;
  const clock = createSupplierClock(dependencies.clock, config.timeZone);

  const orderSearch = new OrderSearch(commerce);
  orderSearch.fillEmptyIndex();

  const orderRepository = new OrderRepository(commerce, orderSearch);
  const productRepository = new ProductRepository(catalog);
  const quoteRepository = new QuoteRepository(commerce);

  const addresses = new AddressService(commerce);
  const branches = new BranchService(commerce);
  const categories = new CategoryService(catalog);
  const orderHistory = new OrderHistoryService(commerce, orderRepository, orderSearch);
  const pricing = new PricingService(commerce, clock);
  const sessions = new SessionService(commerce, clock);
  const users = new UserService(commerce, branches);
  const stock = new StockService(commerce, clock, branches);
  const products = new ProductService(productRepository, categories, pricing, stock, branches);
  const search = new SearchService(dependencies.databases, productRepository, products, stock);
  const offers = new OfferService(commerce, clock, products);
  const cart = new CartService(clock, productRepository, quoteRepository, stock);

  return {
    addresses,
    analytics: new AnalyticsService(commerce),
    apiKeys: new ApiKeyService(commerce),
    branches,
    cart,
    categories,
    checkout: new CheckoutService(
      commerce,
      clock,
      orderRepository,
      quoteRepository,
      cart,
      branches,
      addresses,
    ),
    credentials: new CredentialService(commerce, users, sessions),
    customers: new CustomerService(commerce, addresses),
    feedback: new FeedbackService(commerce, clock),
    home: new HomeService(offers, products, orderHistory),
    media: new MediaService(config.dataDirectory),
    offers,
    orderHistory,
    orders: new OrderService(clock, orderRepository),
    pricing,
    productRepository,
    products,
    quickOrder: new QuickOrderService(new ItemMatcher(productRepository, search), products),
    quotes: new QuoteService(clock, quoteRepository, productRepository),
    search,
    sessions,
    stock,
    users,
    watchLists: new WatchListService(clock, new WatchListRepository(commerce), productRepository, products),
  };
}
