import { networkInterfaces } from 'node:os';

export const DEFAULT_API_PORT = 4000;

export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES_HOST = '0.0.0.0';

export const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Returns the address at which a phone reaches this machine. The variable is Expo's own override. */
export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? LOOPBACK_HOST;
}
