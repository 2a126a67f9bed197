import { fireEvent, screen } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const { cable, discontinued, nonStock, noPrice } = KNOWN_ARTICLES;

function openProduct({ articleNumber }: { articleNumber: string }, languageCodes = ['en']) {
  return launchApp({ url: `/product/${articleNumber}`, device: { languageCodes } });
}

describe('Product detail', () => {
  it('opens from the data of a row while its own request hangs', async () => {
    await launchApp({ url: '/buy-again' });
    await server.setFaults({ mode: 'hang', pathPrefix: '/products' });

    await pressButton(/^NYM-J 3×1.5 mm², 50 m ring, Norkab/);

    expect(await screen.findByRole('button', { name: 'Add to cart · €34.20' })).toBeEnabled();
  });

  it('shows live stock for pickup and for delivery', async () => {
    await openProduct(cable);

    expect(await screen.findByText('1,850 m')).toBeVisible();
    expect(screen.getByText('42,000 m')).toBeVisible();
  });

  it('shows stock that could not be fetched as unknown', async () => {
    await server.setFaults({ mode: 'serverError', pathPrefix: '/stock' });

    await openProduct(cable);

    expect((await screen.findAllByText('Stock unknown')).length).toBe(2);
  });

  it('shows the lead time of an article that is not a stock item', async () => {
    await openProduct(nonStock);

    expect(await screen.findByText('Orderable, lead time 3 days')).toBeVisible();
  });

  it('adds a typed quantity without a blur of the field', async () => {
    await openProduct(cable);

    await enterText(/^Quantity of/, '120');
    await pressButton(/^Add to cart/);

    expect(await screen.findByText('150 m in your cart')).toBeVisible();
  });

  it('reads 1000 without its last digit as 100', async () => {
    await openProduct(KNOWN_ARTICLES.breaker);
    await enterText(/^Quantity of/, '1000');
    const field = screen.getByLabelText(/^Quantity of/);
    fireEvent(field, 'blur');

    fireEvent.changeText(field, field.props.value.slice(0, -1));

    expect(screen.getByText('Add to cart · €284.00')).toBeVisible();
  });

  it('caps 99,990 at the largest whole number of packs', async () => {
    await openProduct(cable);

    await enterText(/^Quantity of/, '99990');

    expect(screen.getByText('Reduced to 99,950 m, the most you can order at once.')).toBeVisible();
  });

  it('reads the quantity 1.000 as one thousand in German', async () => {
    await openProduct(cable, ['de']);

    await enterText(`Menge für ${cable.name}`, '1.000');

    expect(screen.getByText('Hinzufügen · 684,00 €')).toBeVisible();
  });

  it('offers a call in place of the cart for a product without a price', async () => {
    const app = await openProduct(noPrice);

    await pressButton(/^Call /);

    expect(app.device.recorded.calledPhoneNumbers).toHaveLength(1);
    expect(screen.queryAllByText(/^Add to cart/).length).toBe(0);
  });

  it('shows the phone number on a device that cannot make calls', async () => {
    await launchApp({ url: `/product/${noPrice.articleNumber}`, device: { canMakeCalls: false } });

    await pressButton(/^Call /);

    expect(await screen.findByText(/cannot make calls\. The number is \+49 69 90009110/)).toBeVisible();
  });

  it('shares the name, number and link without a price', async () => {
    const app = await openProduct(cable);

    await pressButton('Share');

    expect(app.device.recorded.sharedTexts).toEqual([
      'NYM-J 3×1.5 mm², 50 m ring\nArticle number 10231150\nferrule://product/10231150',
    ]);
  });

  it('leads from a discontinued article to its successor', async () => {
    await openProduct(discontinued);

    await pressButton(/^Circuit breaker C20, 1-pole, 10 kA/);

    expect(await screen.findByRole('button', { name: 'Add to cart · €6.50' })).toBeVisible();
  });

  it('separates the article price from the metal surcharge', async () => {
    await openProduct(cable);

    await pressButton('Details');

    expect(await screen.findByText('€36.15 / 100 m')).toBeVisible();
    expect(screen.getByText('€32.25 / 100 m')).toBeVisible();
  });

  it('changes the pickup branch with one tap in the stock sheet', async () => {
    await openProduct(cable);
    await pressButton(/Other branches/);

    await pressControl('radio', /Göttingen/);

    expect(await screen.findByText('Pickup in Göttingen')).toBeVisible();
  });
});
