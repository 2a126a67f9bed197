import express, { type Router } from 'express';

import { BRANCHES } from '../seed/commerce/branches';

type Page = { settingName: string; path: string; title: string; paragraphs: string[] };

/** Stand-ins for the pages of the supplier's website that the app opens in the browser. */
const PAGES: Page[] = [
  {
    settingName: 'REGISTRATION_URL',
    path: '/dev/pages/registration',
    title: 'Become a customer',
    paragraphs: [
      'We supply electricians, installers and industry. Bring your trade licence to any branch, and we will open your account on the spot.',
      '<a href="branches">Find your branch</a>',
    ],
  },
  {
    settingName: 'BRANCH_FINDER_URL',
    path: '/dev/pages/branches',
    title: 'Our branches',
    paragraphs: BRANCHES.map(({ name, street, postcode, openingHours, phone }) =>
      [`<strong>${name}</strong>`, `${street}, ${postcode} ${name}`, openingHours, phone].join('<br>'),
    ),
  },
  {
    settingName: 'PRIVACY_POLICY_URL',
    path: '/dev/pages/privacy',
    title: 'Privacy',
    paragraphs: [
      'We store your orders, watch lists and feedback to serve your account.',
      'Usage data is collected under a random identifier, and only if you allow it. You can change this in the app under Account.',
    ],
  },
];

function renderPage({ title, paragraphs }: Page): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${title}</title>
  <style>body { font: 17px/1.5 system-ui, sans-serif; max-width: 620px; margin: auto; padding: 16px }</style>
  <h1>${title}</h1>
  ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
  <hr>
  <small>A sample page of the Ferrule development server.</small>
</html>`;
}

/** Returns the API's URL settings for the pages as served at `origin`. */
export function getPageSettings(origin: string): Record<string, string> {
  return Object.fromEntries(PAGES.map(({ settingName, path }) => [settingName, origin + path]));
}

export function createPageRouter(): Router {
  const router = express.Router();
  for (const page of PAGES) {
    router.get(page.path, (_request, response) => {
      response.send(renderPage(page));
    });
  }
  return router;
}
