/** Returns the values of all `lists` in one array. A single list with values is returned without copying. */
export function concatenate(lists: readonly Uint32Array[]): Uint32Array {
  const totalLength = lists.reduce((length, list) => length + list.length, 0);
  const onlyList = lists.find((list) => list.length === totalLength);
  if (onlyList) return onlyList;

  const result = new Uint32Array(totalLength);
  let offset = 0;
  for (const list of lists) {
    if (list.length > 0) result.set(list, offset);
    offset += list.length;
  }
  return result;
}
