/** Refuses a whole list. A fault in a single row is reported on that row instead. */
export class MaterialListError extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'unreadable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function assertWithinLimit(count: number, limit: number, subject: string): void {
  if (count > limit) throw new MaterialListError('tooLarge', `The list has more than ${limit} ${subject}`);
}
