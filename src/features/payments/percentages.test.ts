import { allocatePercentages } from './percentages';

describe('allocatePercentages', () => {
  it('sums to 100 where rounding each value gives 99', () => {
    expect(allocatePercentages([500, 500, 500])).toEqual([34, 33, 33]);
  });

  it('sums to 100 where rounding each value gives 101', () => {
    expect(allocatePercentages([505, 495])).toEqual([51, 49]);
  });

  it('rounds up the value with the largest remainder', () => {
    expect(allocatePercentages([602, 294, 104, 0])).toEqual([60, 30, 10, 0]);
  });

  it('returns zeros for a total of 0', () => {
    expect(allocatePercentages([0, 0])).toEqual([0, 0]);
  });
});
