import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { Button, DesignSystemProvider, FONT_ASSETS, Screen, useToast } from '..';
import type { ToastOptions } from './toast-provider';

function ToastTrigger(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(options: ToastOptions) {
  render(<Screen footer={<ToastTrigger {...options} />} />, { wrapper: DesignSystemProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeAll(() => loadAsync(FONT_ASSETS));

beforeEach(() => {
  jest.useFakeTimers();
});

it('renders the message in one outlet only', () => {
  renderToast({ message: 'Saved' });

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

it('announces the message', () => {
  renderToast({ message: 'Added to cart' });

  expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibility')).toHaveBeenLastCalledWith('Added to cart');
});

it('stays visible when its screen unmounts', () => {
  renderToast({ message: 'Saved' });

  screen.rerender(<></>);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('moves to the route that receives focus', () => {
  const routes = {
    _layout: () => <Stack />,
    index: () => <Screen footer={<ToastTrigger message="Saved" />} />,
    detail: () => <Screen />,
  };
  renderRouter(routes, { wrapper: DesignSystemProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));

  act(() => router.push('/detail'));

  expect(screen.getByText('Saved')).toBeVisible();
});

it('hides after 4 seconds', async () => {
  renderToast({ message: 'Saved' });

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('stays visible after 4 seconds when it has an action', async () => {
  renderToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } });

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

it('runs its action once and hides', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Removed', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
