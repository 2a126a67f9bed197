/** Returns form rules that refuse an empty or whitespace-only value with `message`. */
export function requireText(message: string): { validate: (value: string) => true | string } {
  return { validate: (value) => value.trim() !== '' || message };
}
