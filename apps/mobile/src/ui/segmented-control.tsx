import { View } from 'react-native';
import type { Option, OptionValue } from './option.ts';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface SingleChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** For two to four short options. */
export function SegmentedControl<Value extends OptionValue>(props: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            disabled={props.disabled}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="strong"
                align="center"
                color={isSelected ? 'background' : 'secondary'}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.inset,
    borderRadius: radius.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card - spacing.xs,
  },
  selectedThumb: { backgroundColor: colors.text },
  label: { fontSize: 14 },
}));
