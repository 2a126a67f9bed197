import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { enterText, pressButton, pressControl, setTabletWindow } from '../support/user-actions';

const FIELD_LABEL = 'Search products';
const RING_NAME = 'NYM-J 3×1.5 mm², 50 m ring';
const DRUM_NAME = 'NYM-J 3×1.5 mm², 500 m drum';
const DRUM_ROW = /10231155$/;
const END_OF_FIRST_PAGE = { nativeEvent: { contentOffset: { x: 0, y: 2300 } } };

async function launchSearch(query: string) {
  const app = await launchApp({ url: `/search?q=${encodeURIComponent(query)}` });
  await screen.findByText(/^(\d+|No) results?$/);
  return app;
}

describe('Search field', () => {
  it('asks for a second character', async () => {
    await launchApp({ url: '/search' });

    await enterText(FIELD_LABEL, 'n');

    expect(await screen.findByText('Type at least 2 characters.')).toBeVisible();
  });

  it('renders no row for a keystroke', async () => {
    await launchSearch('10231150');
    const rowProps = screen.getByTestId('product-row').props;

    fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), '1023115');

    expect(screen.getByTestId('product-row').props).toBe(rowProps);
  });

  it('keeps the previous rows while the next results load', async () => {
    await launchSearch('10231150');
    await server.setFaults({ mode: 'hang', pathPrefix: '/search' });

    await enterText(FIELD_LABEL, 'breaker');
    await screen.findByLabelText('Searching');

    expect(screen.getByText(RING_NAME)).toBeVisible();
  });

  it('shows a skeleton instead of the previous rows after the field was emptied', async () => {
    await launchSearch('10231150');
    await server.setFaults({ mode: 'hang', pathPrefix: '/search' });

    await pressButton('Clear search');
    await enterText(FIELD_LABEL, 'breaker');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('cancels the request of a replaced query', async () => {
    const app = await launchSearch('10231150');
    await server.setFaults({ mode: 'hang', pathPrefix: '/search' });
    await enterText(FIELD_LABEL, 'breaker');
    await screen.findByLabelText('Searching');

    await pressButton('Clear search');

    expect(app.services.queryClient.isFetching({ queryKey: ['search'] })).toBe(0);
  });
});

describe('Recent searches', () => {
  it('repeat a search after a relaunch', async () => {
    const app = await launchSearch('10231150');
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await app.relaunch({ url: '/search' });

    await pressButton('10231150');

    expect(await screen.findByText(RING_NAME)).toBeVisible();
  });

  it('can be cleared', async () => {
    await launchSearch('10231150');
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await pressButton('Clear search');

    await pressButton('Clear recent searches');

    expect(screen.getByText('Find any part')).toBeVisible();
  });
});

describe('Search results', () => {
  it('name a corrected query', async () => {
    await launchSearch('circut breakr');

    expect(screen.getByText('Showing results for circuit breaker')).toBeVisible();
  });

  it('strike out the term that a partial match lacks', async () => {
    await launchSearch('nym 3x1.5 purple');

    expect(screen.getAllByText('purple')[0]).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('put one heading above the partial matches', async () => {
    await launchSearch('norkab nym 3x1.5 drum');

    expect(screen.getAllByText('Partial matches')).toHaveLength(1);
  });

  it('sort by price across all pages', async () => {
    await launchSearch('norkab');
    const api = await server.signIn();
    const { items } = await api.get('/search', { query: { q: 'norkab', sort: 'priceAsc' } });

    await pressButton('Sort by: Relevance');
    await pressControl('radio', 'Lowest price');

    expect(await screen.findByText(String(items[0]?.articleNumber))).toBeVisible();
  });

  it('lead to the categories if nothing matches', async () => {
    await launchSearch('zzzqq');

    await pressButton('Browse categories');

    expect(await screen.findByText('Cables and wires')).toBeVisible();
  });

  it('load a failed next page on retry', async () => {
    await launchSearch('breaker');
    const api = await server.signIn();
    const { items } = await api.get('/search', { query: { q: 'breaker', page: 2 } });
    await server.setFaults({ mode: 'offline' });
    fireEvent.scroll(screen.getByTestId('search-results'), END_OF_FIRST_PAGE);
    await screen.findByText('Try again');
    await server.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByText(String(items[0]?.articleNumber))).toBeVisible();
  });

  it('need a connection', async () => {
    const app = await launchSearch('10231150');
    await app.goOffline();

    await enterText(FIELD_LABEL, 'breaker');

    expect(await screen.findByText('Search needs a connection')).toBeVisible();
  });

  it('appear when the connection returns', async () => {
    const app = await launchSearch('10231150');
    await app.goOffline();
    await enterText(FIELD_LABEL, '10231155');
    await screen.findByRole('button', { name: 'Try again', busy: false });

    await app.goOnline();

    expect(await screen.findByText(DRUM_NAME)).toBeVisible();
  });

  it('open a product', async () => {
    await launchSearch('10231155');

    await pressButton(DRUM_ROW);

    expect(await screen.findByRole('heading', { name: DRUM_NAME })).toBeVisible();
  });
});

describe('Search results on a tablet', () => {
  beforeEach(setTabletWindow);

  it('show the first product beside the list', async () => {
    await launchSearch('10231150');

    expect(await screen.findByRole('heading', { name: RING_NAME })).toBeVisible();
  });

  it('keep the selection on rotation', async () => {
    await launchSearch('norkab nym 3x1.5');
    await pressButton(DRUM_ROW);

    act(() => Dimensions.set({ window: { width: 744, height: 1180, scale: 2, fontScale: 1 } }));
    act(setTabletWindow);

    expect(await screen.findByRole('heading', { name: DRUM_NAME })).toBeVisible();
  });
});
