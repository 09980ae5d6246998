const NO_BREAK_SPACE = '\u00a0';

const SPACE_BEFORE_PUNCTUATION = / (?=[:;?!%»€])/g;
const SPACE_AFTER_QUOTATION_MARK = /(«) /g;
/** `}` ends a placeholder. */
const SPACE_IN_QUANTITY = /([\d}]) (?=(?:\d{3}|A|V|W|kVA|kWh|MB|Mo|h|min|s)(?![\w’À-ÿ]))/g;

/** Keeps French punctuation, and a number's unit, from wrapping to a line of their own. */
export function addNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_BEFORE_PUNCTUATION, NO_BREAK_SPACE)
    .replace(SPACE_AFTER_QUOTATION_MARK, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_IN_QUANTITY, `$1${NO_BREAK_SPACE}`);
}
