import { parseDecimal, roundHalfUp } from '../numbers';

describe('parseDecimal', () => {
  it.each(['5,6', '5.6', '５．６', '５，６', '  5.6 ', '\u30005.6'])('parses %j as 5.6', (text) => {
    expect(parseDecimal(text)).toBe(5.6);
  });

  it.each(['5,6,1', '12abc', '', '.', '-5', '1e3', '5 6'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('roundHalfUp', () => {
  it.each([
    [24.95, 1, 25],
    [18.45, 1, 18.5],
    [1.005, 2, 1.01],
    [99.5, 0, 100],
    [99.4999, 0, 99],
  ])('rounds %d with fractionDigits=%d to %d', (value, fractionDigits, expected) => {
    expect(roundHalfUp(value, fractionDigits)).toBe(expected);
  });
});
