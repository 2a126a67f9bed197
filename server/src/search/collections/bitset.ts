const BITS_PER_BYTE = 8;

/** A set of integers below `capacity`, at one bit each. */
export class Bitset {
  private readonly bytes: Uint8Array;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(Math.ceil(capacity / BITS_PER_BYTE));
  }

  has(value: number): boolean {
    return this.getBit(value) === 1;
  }

  /** Returns 1 for a member and 0 otherwise, so that a loop can count members without branching. */
  getBit(value: number): number {
    return ((this.bytes[getByteIndex(value)] ?? 0) >>> getBitIndex(value)) & 1;
  }

  /**
   * Returns the first position from `start` at which `values[position] >>> shift` is a member, or the length.
   * This is the innermost loop of a search, so it repeats the arithmetic of `has` instead of calling it.
   */
  findNextMember(values: Uint32Array, start: number, shift: number): number {
    const { bytes } = this;
    for (let position = start; position < values.length; position += 1) {
      const value = (values[position] ?? 0) >>> shift;
      if (((bytes[value >>> 3] ?? 0) & (1 << (value & 7))) !== 0) return position;
    }
    return values.length;
  }

  clear(): void {
    this.bytes.fill(0);
  }

  set(value: number, isMember: boolean): void {
    const byte = this.bytes[getByteIndex(value)] ?? 0;
    const mask = 1 << getBitIndex(value);
    this.bytes[getByteIndex(value)] = isMember ? byte | mask : byte & ~mask;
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

function getBitIndex(value: number): number {
  return value & 7;
}
