import { openURL } from 'expo-linking';

/** Punctuation, and the trunk prefix in a number written as "+49 (0)561 …". */
const UNDIALED_CHARACTERS = /\(0\)|[^\d+]/g;

export async function callPhoneNumber(phoneNumber: string): Promise<void> {
  await openURL(`tel:${phoneNumber.replace(UNDIALED_CHARACTERS, '')}`);
}
