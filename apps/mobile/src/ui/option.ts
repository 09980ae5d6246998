import type { LucideIcon } from 'lucide-react-native';

export type OptionValue = string | number | boolean | null;

/** One choice of a segmented control, a chip group or a select. */
export interface Option<Value extends OptionValue = OptionValue> {
  value: Value;
  label: string;
  /** A second line, shown by selects. */
  description?: string;
  icon?: LucideIcon;
}

function toSearchKey(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Keeps the options that contain every word of `searchText`, ignoring case and accents. */
export function filterOptions<Item extends Option>(options: readonly Item[], searchText: string) {
  const words = toSearchKey(searchText).split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const searchKey = toSearchKey(`${label} ${description}`);
    return words.every((word) => searchKey.includes(word));
  });
}

export function sortSelectedFirst<Item extends Option>(
  options: readonly Item[],
  selectedValues: readonly OptionValue[],
): Item[] {
  const isSelected = (option: Item) => selectedValues.includes(option.value);
  return [...options.filter(isSelected), ...options.filter((option) => !isSelected(option))];
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
