import { screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { createCsvFile } from '@/lib/export/create-csv-file';

import { launchApp } from '../support/launch-app';
import { getUserServices } from '../support/test-services';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const { breaker, cable, discontinued, noPrice, successor } = KNOWN_ARTICLES;
const url = '/cart/quick-order';
const BREAKER_LINE = `10x ${breaker.articleNumber}`;
const UNKNOWN_LINE = '5x 99999999';

async function submitList(...lines: string[]) {
  const app = await launchApp({ url });
  await enterText('Material list', lines.join('\n'));
  await pressButton('Find articles');
  return app;
}

async function submitFile(text: string) {
  const app = await launchApp({ url });
  app.device.setPickedFile({ name: 'list.csv', mimeType: 'text/csv', bytes: new TextEncoder().encode(text) });
  await pressButton('Choose file');
  return app;
}

function getCartLines(app: Awaited<ReturnType<typeof launchApp>>) {
  return getUserServices(app.services).cartStore.getState().lines;
}

describe('Quick order entry', () => {
  it('pastes below the typed text', async () => {
    const app = await launchApp({ url });
    app.device.setClipboardText('10x LS B16');
    await enterText('Material list', '100m nym');

    await pressButton('Paste');

    await waitFor(() =>
      expect(screen.getByLabelText('Material list').props.value).toBe('100m nym\n10x LS B16'),
    );
  });

  it('keeps the list if there is no connection', async () => {
    const app = await launchApp({ url });
    await enterText('Material list', BREAKER_LINE);
    await app.goOffline();

    await pressButton('Find articles');

    expect(await screen.findByText(/^This needs a connection/)).toBeVisible();
    expect(await screen.findByDisplayValue(BREAKER_LINE)).toBeVisible();
  });

  it('names the limit of a list that is too long', async () => {
    await submitFile(`${BREAKER_LINE}\n`.repeat(2001));

    expect(await screen.findByText(/^A list can have up to 2,000 rows/)).toBeVisible();
  });

  it('says so if a file has no items', async () => {
    await submitFile('Article;Quantity\n');

    expect(await screen.findByText('We found no items in this list.')).toBeVisible();
  });

  it.each(['en', 'de'] as const)("reads the app's own export in language %s back", async (language) => {
    const lines = [{ ...cable, qty: 1500, unit: 'm', unitPriceCents: 6840, priceUnit: 100 }];
    const app = await submitFile(createCsvFile({ title: 'Site A', lines, language, hasPrices: true }).text);

    await pressButton('Add 1 item to cart');

    expect(getCartLines(app)).toMatchObject([{ articleNumber: cable.articleNumber, qty: 1500 }]);
  });
});

describe('Quick order review', () => {
  it('notes a rounded quantity', async () => {
    await submitList(`120m ${cable.articleNumber}`);

    expect(await screen.findByText('Rounded up from 120 m: sold in packs of 50 m.')).toBeVisible();
  });

  it('confirms a candidate with one tap', async () => {
    await submitList('100m nym 3x1,5');

    await pressButton(/^Choose 100 m, NYM-J 3×1.5 mm², 50 m ring, Norkab/);

    expect(await screen.findByRole('checkbox', { name: 'Ready, 1' })).toBeVisible();
  });

  it('adds the edited quantity to the cart', async () => {
    const app = await submitList(BREAKER_LINE);
    await enterText(`Quantity of ${breaker.name}`, '24');

    await pressButton('Add 1 item to cart');

    expect(getCartLines(app)).toMatchObject([{ articleNumber: breaker.articleNumber, qty: 24 }]);
  });

  it('corrects a row in place', async () => {
    await submitList(UNKNOWN_LINE);
    await pressButton('Edit row');
    await enterText('Article or description', breaker.articleNumber);

    await pressButton('Check again');

    expect(await screen.findByLabelText(`Quantity of ${breaker.name}`)).toHaveDisplayValue('5');
  });

  it('asks what an unclear quantity means', async () => {
    await submitList(`1.000 m ${cable.articleNumber}`);

    await pressButton('1000 m');

    expect(await screen.findByLabelText(`Quantity of ${cable.name}`)).toHaveDisplayValue('1000');
  });

  it('offers the successor of a discontinued article', async () => {
    const app = await submitList(`2x ${discontinued.articleNumber}`);

    await pressButton(/^Choose 2 pc/);
    await pressButton('Add 1 item to cart');

    expect(getCartLines(app)).toMatchObject([{ articleNumber: successor.articleNumber }]);
  });

  it('keeps an article without a price out of the cart', async () => {
    await submitList(`2x ${noPrice.articleNumber}`);

    expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeDisabled();
  });

  it('shows only the rows of the selected group', async () => {
    await submitList(BREAKER_LINE, UNKNOWN_LINE);

    await pressControl('checkbox', 'Not found, 1');

    expect(await screen.findByText(UNKNOWN_LINE)).toBeVisible();
    expect(screen.queryByText(BREAKER_LINE)).toBeNull();
  });

  it('keeps unfinished rows on screen after adding the others', async () => {
    await submitList(BREAKER_LINE, UNKNOWN_LINE);

    await pressButton('Add 1 item to cart');

    expect(await screen.findByLabelText(`Row 2, ${UNKNOWN_LINE}, Not found`)).toBeVisible();
    expect(screen.queryByText(BREAKER_LINE)).toBeNull();
  });

  it('restores only the unfinished lines after a relaunch', async () => {
    const app = await submitList(BREAKER_LINE, UNKNOWN_LINE);
    await pressButton('Add 1 item to cart');

    await app.relaunch({ url });

    expect(await screen.findByLabelText('Material list')).toHaveDisplayValue(UNKNOWN_LINE);
  });

  it('undoes the removal of the last row', async () => {
    await submitList(BREAKER_LINE);
    await pressButton('Remove row 1');

    await pressButton('Undo');

    expect(await screen.findByText(breaker.name)).toBeVisible();
  });

  it('asks before it discards edits', async () => {
    await submitList(BREAKER_LINE);
    await pressButton(`Increase quantity of ${breaker.name}`);

    await pressButton('Edit list');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('saves the rows as a watch list', async () => {
    await submitList(BREAKER_LINE, `100m ${cable.articleNumber}`);

    await pressButton('Save as watch list');
    await pressButton('New list');
    await enterText('List name', 'Site A');
    await pressButton('Create and add');

    await waitFor(() => expect(screen.getByText('2 items added to “Site A”')).toBeVisible());
  });
});
