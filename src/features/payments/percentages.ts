/**
 * Converts `values` to whole percentages that sum to 100, by the largest remainder method. Returns
 * zeros when `values` sum to 0.
 */
export const allocatePercentages = (values: readonly number[]): number[] => {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total === 0) {
    return values.map(() => 0);
  }
  const floors = values.map(value => Math.floor((value * 100) / total));
  const unallocatedCount = floors.reduce((remainder, floor) => remainder - floor, 100);
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: (value * 100) % total }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, unallocatedCount)
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
};
