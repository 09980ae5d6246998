import type { LocalDate } from '@home-energy/core/rules/time';
import { View } from 'react-native';
import { useToday } from '../../data/index.ts';
import { radius, Row, Text, Touchable, useTheme } from '../../ui/index.ts';

interface DateGridProps {
  label: string;
  dates: LocalDate[];
  selectedDate: LocalDate;
  columnCount: number;
  /** Empty cells before the first date. */
  skippedCount?: number;
  formatCell(date: LocalDate): string;
  onSelect(date: LocalDate): void;
}

/** Years, months or days in equal cells. Those after today are disabled. */
export function DateGrid({ dates, columnCount, skippedCount = 0, ...props }: DateGridProps) {
  const { colors } = useTheme();
  const today = useToday();
  // Rounded down, so that a full row never wraps.
  const cellPct = Math.floor(10_000 / columnCount) / 100;
  return (
    <Row role="radiogroup" aria-label={props.label} wrap gap="none">
      <View style={{ width: `${cellPct * skippedCount}%` }} />
      {dates.map((date) => {
        const isSelected = date === props.selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            disabled={date > today}
            onPress={() => props.onSelect(date)}
            style={[
              { width: `${cellPct}%`, borderRadius: radius.control },
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            <Text
              align="center"
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {props.formatCell(date)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
