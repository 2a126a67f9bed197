import { expect, type Page } from '@playwright/test';

import type { KnownArticle } from '@/dev/seed/known-articles';
import type { Dictionary } from '@/lib/i18n/dictionaries';

const SCROLL_DISTANCE = 1500;

export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(page: Page, t: Dictionary, translateSeedText = (text: string) => text) {
  /** Sheets and dialogs come last in the document, so their button wins over the screen's. */
  async function pressButton(name: string) {
    await page.getByRole('button', { name, exact: true }).last().click();
  }

  async function pressRow(partialName: string) {
    await page
      .getByRole('button', { name: translateSeedText(partialName) })
      .first()
      .click();
  }

  async function selectOption(partialName: string) {
    await page.getByRole('radio', { name: partialName }).last().click();
  }

  async function fillField(name: string, text: string) {
    const field = page.getByRole('textbox', { name: translateSeedText(name), exact: true });
    await field.fill(text);
    await field.blur();
  }

  async function submitSearch(text: string) {
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('searchbox').press('Enter');
  }

  async function openTab(tab: keyof Dictionary['common']['tabs']) {
    await page.getByRole('tab', { name: t.common.tabs[tab] }).click();
  }

  async function goBack() {
    await page.getByRole('link', { name: /back$/ }).click();
  }

  async function closeSheet() {
    await page.getByRole('button', { name: t.common.close, exact: true }).click({ position: { x: 8, y: 8 } });
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async function waitForText(text: string) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Uses the wheel, because a virtualized list renders its end only once it comes near. */
  async function scrollToText(text: string) {
    await page.locator('body').hover();
    await expect(async () => {
      await page.mouse.wheel(0, SCROLL_DISTANCE);
      await expect(page.getByText(text, { exact: true }).last()).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  /** Goes through quick order and ends on the cart. */
  async function fillCart(items: [article: KnownArticle, qty: number][]) {
    const rows = items.map(([article, qty]) => `${article.articleNumber};${qty}`);
    await openTab('cart');
    await pressButton(t.cart.quickOrder);
    await fillField(t.quickOrder.materialList, rows.join('\n'));
    await pressButton(t.quickOrder.findArticles);
    await pressButton(t.quickOrder.addToCart(items.length));
    await pressButton(t.product.viewCart);
  }

  return {
    pressButton,
    pressRow,
    selectOption,
    fillField,
    submitSearch,
    openTab,
    goBack,
    closeSheet,
    waitForText,
    scrollToText,
    fillCart,
  };
}
