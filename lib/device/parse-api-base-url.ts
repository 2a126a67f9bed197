/** Validates `EXPO_PUBLIC_API_URL`. Only a development build may use plain http. */
export function parseApiBaseUrl(value: string | undefined, { isRelease }: { isRelease: boolean }): string {
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (value === undefined || !pattern.test(value)) {
    const expectedScheme = isRelease ? 'https' : 'http or https';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${expectedScheme} URL: value=${value}`);
  }
  return value.replace(/\/$/, '');
}
