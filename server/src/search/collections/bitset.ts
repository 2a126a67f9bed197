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

function getByteIndex(value: number): number {
  return value >>> 3;
}

function getBit(value: number): number {
  return 1 << (value & (BITS_PER_BYTE - 1));
}
