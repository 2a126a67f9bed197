import { QueryClient } from '@tanstack/react-query';

import type { AcknowledgedEdit } from './edit-queue';
import { getEditTime, getListKey, isEditInStoredCache, SUMMARIES_KEY } from './watch-list-queries';

const list = { id: 'list-1', name: 'Site A', updatedAt: '2027-03-15T08:00:00.000Z' };
const acknowledgedEdit: AcknowledgedEdit = {
  revision: 2,
  edit: { type: 'renameList', list, editedAt: '2027-03-15T08:00:00.000Z' },
};

function createCache({ summariesRevision = 2, listRevision = 2, summaries = [list], ageMs = 60_000 }) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const updatedAt = Date.now() - ageMs;
  queryClient.setQueryData(SUMMARIES_KEY, { revision: summariesRevision, summaries }, { updatedAt });
  queryClient.setQueryData(getListKey(list.id), { revision: listRevision }, { updatedAt });
  return queryClient;
}

describe('isEditInStoredCache', () => {
  it.each([
    ['both responses include the edit', {}],
    ['the list has left the overview', { summaries: [], listRevision: 1 }],
  ])('is true if %s', (_description, cache) => {
    expect(isEditInStoredCache(createCache(cache), acknowledgedEdit)).toBe(true);
  });

  it.each([
    ['the overview predates the edit', { summariesRevision: 1 }],
    ['the list predates the edit', { listRevision: 1 }],
    ['the responses may not have been written to storage yet', { ageMs: 0 }],
  ])('is false if %s', (_description, cache) => {
    expect(isEditInStoredCache(createCache(cache), acknowledgedEdit)).toBe(false);
  });
});

describe('getEditTime', () => {
  it("is the device's time", () => {
    const now = new Date('2027-03-15T08:05:00Z');

    expect(getEditTime(createCache({}), list.id, now)).toBe('2027-03-15T08:05:00.000Z');
  });

  it("is the time of the list's last write if the device's clock is behind it", () => {
    const now = new Date('2027-03-15T07:55:00Z');

    expect(getEditTime(createCache({}), list.id, now)).toBe('2027-03-15T08:00:00.000Z');
  });
});
