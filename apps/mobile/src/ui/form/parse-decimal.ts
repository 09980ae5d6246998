/**
 * Reads a number typed with a decimal comma or point. Spaces may group its digits. Returns null
 * for empty text, and NaN for anything else, such as "1,234.5".
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace('−', '-').replace(',', '.');
  if (normalizedText === '') return null;
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
