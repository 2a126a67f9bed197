const BITS_PER_BYTE = 8;

/** A set of integers below `capacity`, at one bit each. */
export class Bitset {
  private readonly bytes: Uint8Array;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(Math.ceil(capacity / BITS_PER_BYTE));
  }

  has(value: number): boolean {
    return ((this.bytes[getByteIndex(value)] ?? 0) & getBit(value)) !== 0;
  }

  clear(): void {
    this.bytes.fill(0);
  }

  set(value: number, isMember: boolean): void {
    const byte = this.bytes[getByteIndex(value)] ?? 0;
    this.bytes[getByteIndex(value)] = isMember ? byte | getBit(value) : byte & ~getBit(value);
  }
}

/** Sorts distinct integers below `capacity` in place, in linear time. */
export function sortDistinct(values: Uint32Array, capacity: number): Uint32Array {
  const members = new Bitset(capacity);
  for (let index = 0; index < values.length; index += 1) members.set(values[index] ?? 0, true);

  let count = 0;
  for (let value = 0; value < capacity; value += 1) {
    if (!members.has(value)) continue;
    values[count] = value;
    count += 1;
  }
  return values;
}

function getByteIndex(value: number): number {
  return value >>> 3;
}

function getBit(value: number): number {
  return 1 << (value & (BITS_PER_BYTE - 1));
}
