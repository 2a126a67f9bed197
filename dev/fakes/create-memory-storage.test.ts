import { createMemoryStorage } from './create-memory-storage';

const LIMITS = { maxValueBytes: 4, maxTotalBytes: 6 };

it('rejects the read of a value above maxValueBytes', async () => {
  const storage = createMemoryStorage(LIMITS);

  await storage.setItem('key', 'äöü');

  await expect(storage.getItem('key')).rejects.toThrow('byteCount=6');
});

it('rejects a write beyond maxTotalBytes', async () => {
  const storage = createMemoryStorage(LIMITS);
  await storage.setItem('first', '1234');

  await expect(storage.setItem('second', '567')).rejects.toThrow('Storage is full');
});

it('frees the bytes of an overwritten value', async () => {
  const storage = createMemoryStorage(LIMITS);
  await storage.setItem('key', '1234');

  await storage.setItem('key', '5678');

  expect(await storage.getItem('key')).toBe('5678');
});
