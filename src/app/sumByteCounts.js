/** Returns the total `byteCount` of `items`. */
export function sumByteCounts(items) {
  return items.reduce((total, item) => total + item.byteCount, 0);
}
