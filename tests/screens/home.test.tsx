import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { pressButton, pressControl } from '../support/user-actions';

describe('Home', () => {
  it('opens the list of an offer with several articles', async () => {
    await launchApp();

    await pressButton(/LED lamps for the darker months/);

    expect((await screen.findAllByText(/^LED bulb/)).length).toBeGreaterThan(1);
  });

  it('opens the product of an offer with one article', async () => {
    await launchApp();

    await pressButton(/Tool of the month/);

    expect(await screen.findByRole('heading', { name: 'Cordless drill 18 V, 60 Nm, 2×4 Ah' })).toBeVisible();
  });

  it('shows a new offer after pull to refresh', async () => {
    await launchApp();
    await screen.findByText('New products');
    const body = {
      title: 'Breaker days',
      imageUrl: '/media/breakers.webp',
      articleNumbers: ['10410016'],
      validUntil: '2099-12-31',
    };
    await server.erp.put('/integration/offers/{id}', { path: { id: 'breakers' }, body });

    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Breaker days')).toBeVisible();
  });

  it('shows stock at the newly selected branch', async () => {
    await launchApp();

    await pressButton('Your branch: Kassel. Change branch');
    await pressControl('radio', /^Göttingen/);

    expect(await screen.findByText('2,000 m at Göttingen')).toBeVisible();
  });

  it('adds the last ordered quantity from Buy again', async () => {
    await launchApp();

    await pressButton('Add NYM-J 3×1.5 mm², 50 m ring to cart');

    expect(await screen.findByText('150 m added to cart')).toBeVisible();
  });

  it('recovers from a server error through the retry button', async () => {
    await server.setFaults({ mode: 'serverError', pathPrefix: '/home' });
    await launchApp();
    await screen.findByText('That did not load');
    await server.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByText('New products')).toBeVisible();
  });
});
