import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import type { Schemas } from '@/lib/api/api-types';
import { addCartQuote } from '@/lib/cart/cart-actions';
import type { AppServices } from '@/lib/services/create-app-services';

import { server } from './test-server';
import { getUserServices } from './test-services';

type Login = Schemas['LoginRequest'];

/** Creates and accepts quote 70-1000: 10 breakers at €2.00, and 100 m of cable at €50.00 per 100 m. */
export async function addQuoteToCart(services: AppServices, validUntil = '2099-12-31') {
  const { api, cartStore, userAtSignIn } = getUserServices(services);
  const { breaker, cable } = KNOWN_ARTICLES;
  const path = { id: randomUUID() };
  const lines = [
    { id: randomUUID(), articleNumber: breaker.articleNumber, qty: 10, unitPriceCents: 200, priceUnit: 1 },
    { id: randomUUID(), articleNumber: cable.articleNumber, qty: 100, unitPriceCents: 5000, priceUnit: 100 },
  ];
  const body = { customerNumber: userAtSignIn.customerNumber, number: '70-1000', validUntil, lines };
  await server.erp.put('/integration/quotes/{id}', { path, body });
  addCartQuote(cartStore, await api.get('/quotes/{id}', { path }));
}

export async function setArticlePrices(
  { customerNumber }: Login,
  articlePrices: { articleNumber: string; priceCents: number; priceUnit: number }[],
) {
  await server.erp.put('/integration/customers/{customerNumber}/prices', {
    path: { customerNumber },
    body: { discounts: [], articlePrices },
  });
}

export async function listOrders(login: Login) {
  const api = await server.signIn(login);
  return (await api.get('/orders')).items;
}

/** Waits until no query is in flight, so that the next change on the server stays unknown to the app. */
export async function waitUntilIdle({ queryClient }: AppServices) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** For an action that every line of a quote offers. */
export async function pressFirstButton(name: string) {
  const [button] = await screen.findAllByRole('button', { name });
  if (button) fireEvent.press(button);
}
