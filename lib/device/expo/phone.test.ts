import { openURL } from 'expo-linking';

import { callPhoneNumber } from './phone';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it.each([
  ['+49 561 5550-120', 'tel:+495615550120'],
  ['+49 (0)561 5550120', 'tel:+495615550120'],
  ['(0561) 555 01 20', 'tel:05615550120'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await callPhoneNumber(phoneNumber);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
