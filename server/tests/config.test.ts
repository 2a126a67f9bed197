import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config';

describe('parseConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfig({ DATA_DIRECTORY: '/data' })).toMatchObject({ host: '127.0.0.1', trustProxy: 0 });
  });

  it('treats an empty variable as unset', () => {
    const config = parseConfig({ DATA_DIRECTORY: '/data', PORT: '', REGISTRATION_URL: '' });

    expect(config).toMatchObject({ port: 3000, registrationUrl: null });
  });

  it.each([
    ['1', 1],
    ['loopback', 'loopback'],
  ])('reads TRUST_PROXY=%s as %j', (value, expected) => {
    expect(parseConfig({ DATA_DIRECTORY: '/data', TRUST_PROXY: value }).trustProxy).toBe(expected);
  });

  it.each([
    ['DATA_DIRECTORY', undefined],
    ['PORT', 'http'],
    ['TIME_ZONE', 'Europe/Kassel'],
    ['TRUST_PROXY', 'true'],
    ['REGISTRATION_URL', 'example.com'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ DATA_DIRECTORY: '/data', [name]: value })).toThrow(name);
  });
});
