import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchApp } from '../support/launch-app';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const SHEATHED_CABLES_URL = '/search?categoryId=3';

async function openCategoryPath(names: string[]) {
  await launchApp({ url: '/catalog' });
  for (const name of names) await pressButton(new RegExp(`^${name}, \\d+ products$`));
}

async function openFilterSheet(url = SHEATHED_CABLES_URL) {
  const app = await launchApp({ url });
  await pressButton('Filter');
  await screen.findByText('Manufacturer');
  return app;
}

describe('Category tree', () => {
  it('opens the products of a leaf category', async () => {
    await openCategoryPath(['Cables and wires', 'Installation cables', 'Sheathed cables']);

    expect(await screen.findByText('90 results')).toBeVisible();
  });

  it('opens all products of an inner category', async () => {
    await openCategoryPath(['Cables and wires', 'Installation cables']);

    await pressButton(/^All products in this category/);

    expect(await screen.findByText('120 results')).toBeVisible();
  });

  it('pops the stack to the level chosen in the breadcrumb', async () => {
    await openCategoryPath(['Cables and wires', 'Installation cables', 'Sheathed cables']);

    await pressControl('link', 'Cables and wires');
    await screen.findByText('Flexible cables and wires');
    act(() => router.back());

    expect(await screen.findByText('Installation material')).toBeVisible();
  });

  it('opens a breadcrumb level that is not in the stack', async () => {
    await launchApp({ url: SHEATHED_CABLES_URL });

    await pressControl('link', 'Installation cables');

    expect(await screen.findByText('Underground cables')).toBeVisible();
  });

  it('explains an unknown category', async () => {
    await launchApp({ url: '/catalog/9999' });

    expect(await screen.findByText('Category not found')).toBeVisible();
  });
});

describe('Scoped results', () => {
  it('search within the category', async () => {
    await launchApp({ url: SHEATHED_CABLES_URL });

    await enterText('Search products', 'norkab');

    expect(await screen.findByText('30 results')).toBeVisible();
  });

  it('offer the whole range if the category has no match', async () => {
    await launchApp({ url: `${SHEATHED_CABLES_URL}&q=10410016` });

    await pressButton('Search the whole range');

    expect(await screen.findByText('Circuit breaker B16, 1-pole, 6 kA')).toBeVisible();
  });

  it('list the new products', async () => {
    await launchApp({ url: '/search?isNew=true' });

    expect(await screen.findByText('9 results')).toBeVisible();
  });
});

describe('Filters', () => {
  it.each([
    ['checkbox', 'Norkab, 30', 'Show 30 results'],
    ['checkbox', '2.5 mm², 24', 'Show 24 results'],
    ['switch', 'Deliverable, 89 products', 'Show 89 results'],
  ] as const)('update the live count for the %s "%s"', async (role, name, expectedLabel) => {
    await openFilterSheet();

    await pressControl(role, name);

    expect(await screen.findByText(expectedLabel)).toBeVisible();
  });

  it('narrow a keyword search to a category', async () => {
    await openFilterSheet('/search?q=norkab');

    await pressControl('checkbox', 'Sheathed cables, 30');

    expect(await screen.findByText('Show 30 results')).toBeVisible();
  });

  it('apply a maximum net price', async () => {
    await openFilterSheet('/search?q=norkab%20nym%203x1.5');

    await enterText('Maximum net price', '64.10');

    expect(await screen.findByText('Show 1 result')).toBeVisible();
  });

  it('show no amount while prices are hidden', async () => {
    const app = await openFilterSheet();
    await enterText('Maximum net price', '70');
    await screen.findByText('To €70.00', { includeHiddenElements: true });

    act(() => void app.services.settingsStore.setState({ arePricesHidden: true }));

    expect(screen.queryAllByText(/€/, { includeHiddenElements: true }).length).toBe(0);
    expect(screen.queryAllByPlaceholderText(/€/).length).toBe(0);
  });

  it('are reset together with the typed price', async () => {
    await openFilterSheet();
    await pressControl('checkbox', 'Norkab, 30');
    await enterText('Maximum net price', '70');

    await pressButton('Reset');

    expect(await screen.findByText('Show 90 results')).toBeVisible();
    expect(screen.getByLabelText('Maximum net price')).toHaveDisplayValue('');
  });

  it('are removed through their chip', async () => {
    await openFilterSheet();
    await pressControl('checkbox', 'Norkab, 30');
    await pressButton('Show 30 results');

    await pressButton('Remove filter Norkab');

    expect(await screen.findByText('90 results')).toBeVisible();
  });

  it('are removed from the empty state', async () => {
    await launchApp({ url: '/search?q=10231155' });
    await pressButton('In stock at branch');

    await pressButton('Remove filters');

    expect(await screen.findByText('1 result')).toBeVisible();
  });

  it('do not carry a manufacturer over to a new search', async () => {
    await openFilterSheet('/search?q=nym');
    await pressControl('checkbox', 'Norkab, 30');
    await pressButton('Show 30 results');

    await pressButton('Clear search');
    await enterText('Search products', '10410016');

    expect(await screen.findByText('1 result')).toBeVisible();
  });
});
