import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/test-logins';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { pressButton, submitSignIn } from '../support/user-actions';

describe('Sign-in', () => {
  it('leads to Home', async () => {
    await launchApp({ login: null });

    await submitSignIn(TEST_LOGINS.established);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a message for a wrong password', async () => {
    await launchApp({ login: null });

    await submitSignIn({ ...TEST_LOGINS.established, password: 'incorrect' });

    expect(await screen.findByText('Customer number, user name or password is not correct.')).toBeVisible();
  });

  it('names an empty field', async () => {
    await launchApp({ login: null });

    await submitSignIn({ ...TEST_LOGINS.established, username: ' ' });

    expect(await screen.findByText('Enter your user name.')).toBeVisible();
  });

  it('succeeds on a retry after the server was unreachable', async () => {
    await launchApp({ login: null });
    await server.setFaults({ mode: 'offline' });
    await submitSignIn(TEST_LOGINS.established);
    await screen.findByText('We cannot reach the shop. Check your signal and try again.');
    await server.setFaults({});

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it.each(['/orders', '/product/10231150', '/account', '/scanner'])(
    'replaces %s for a guest',
    async (url) => {
      await launchApp({ login: null, url });

      expect(await screen.findByText('Sign in to Ferrule')).toBeVisible();
    },
  );

  it('is skipped after a relaunch', async () => {
    const app = await launchApp({ login: null });
    await submitSignIn(TEST_LOGINS.established);
    await screen.findByRole('tab', { name: 'Home' });

    await app.relaunch();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
