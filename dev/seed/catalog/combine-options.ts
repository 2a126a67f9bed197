type Options = Record<string, readonly unknown[]>;

type Combination<T extends Options> = { [Name in keyof T]: T[Name][number] };

/**
 * Returns the Cartesian product of `options`, ordered by the sum of the value indexes.
 * Listing each option's most common value first therefore puts the common combinations first.
 */
export function combineOptions<const T extends Options>(options: T): Combination<T>[] {
  let combinations = [{ values: {}, indexSum: 0 }];
  for (const [name, optionValues] of Object.entries(options)) {
    combinations = combinations.flatMap(({ values, indexSum }) =>
      optionValues.map((value, index) => ({
        values: { ...values, [name]: value },
        indexSum: indexSum + index,
      })),
    );
  }
  return combinations
    .toSorted((first, second) => first.indexSum - second.indexSum)
    .map(({ values }) => values as Combination<T>);
}
