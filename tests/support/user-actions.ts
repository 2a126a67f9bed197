import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

type Name = string | RegExp;

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link',
  name: Name,
) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

/** Replaces the text of the field with this label. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilTextIsGone(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function setTabletWindow() {
  const window = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

export async function submitSignIn(login: { customerNumber: string; username: string; password: string }) {
  await enterText('Customer number', login.customerNumber);
  await enterText('User name', login.username);
  await enterText('Password', login.password);
  await pressButton('Sign in');
}

/** Starts on the Account screen. */
export async function enableBiometricUnlock() {
  await pressControl('switch', /^Unlock with/);
  await screen.findByRole('switch', { name: /^Unlock with/, checked: true });
}
