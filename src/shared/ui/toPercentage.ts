/** Converts `fraction` to a percentage dimension, clamped to 0–100%. */
export const toPercentage = (fraction: number): `${number}%` =>
  `${Math.round(Math.min(Math.max(fraction, 0), 1) * 100)}%`;
