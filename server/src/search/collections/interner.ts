/** Gives each distinct key a consecutive id, and keeps the first value seen for it at that index. */
export class Interner<Value> {
  readonly values: Value[] = [];
  readonly idsByKey = new Map<string, number>();

  intern(key: string, value: Value): number {
    const knownId = this.idsByKey.get(key);
    if (knownId !== undefined) return knownId;

    const id = this.values.length;
    this.idsByKey.set(key, id);
    this.values.push(value);
    return id;
  }
}
