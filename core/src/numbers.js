export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => (values.length === 0 ? 0 : sum(values) / values.length);

export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const round = (value, decimals = 0) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Reads a number as people type it, with a decimal point or comma. Anything else is NaN. */
export function parseDecimal(text) {
  const typed = text.trim().replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : NaN;
}
