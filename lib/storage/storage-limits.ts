/** At up to 3 UTF-8 bytes a character, this stays under Android's 2 MB limit for one entry. */
export const MAX_STORED_CHARACTER_COUNT = 650_000;
