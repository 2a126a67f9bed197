/** Counts integers below `capacity`, and lists the counted ones without scanning all of them. */
export class Counter {
  readonly keys: number[] = [];
  private readonly counts: Uint32Array;

  constructor(capacity: number) {
    this.counts = new Uint32Array(capacity);
  }

  clear(): void {
    for (const key of this.keys) this.counts[key] = 0;
    this.keys.length = 0;
  }

  add(key: number, amount: number): void {
    const count = this.get(key);
    if (count === 0) this.keys.push(key);
    this.counts[key] = count + amount;
  }

  get(key: number): number {
    return this.counts[key] ?? 0;
  }
}
