import { parseApiBaseUrl } from './parse-api-base-url';

it('accepts https in a release', () => {
  expect(parseApiBaseUrl('https://api.example.com', { isRelease: true })).toBe('https://api.example.com');
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])('rejects %p in a release', (value) => {
  expect(() => parseApiBaseUrl(value, { isRelease: true })).toThrow('must be an https URL');
});

it('accepts http in development', () => {
  expect(parseApiBaseUrl('http://localhost:4000', { isRelease: false })).toBe('http://localhost:4000');
});

it('removes a trailing slash', () => {
  expect(parseApiBaseUrl('https://example.com/api/', { isRelease: true })).toBe('https://example.com/api');
});
