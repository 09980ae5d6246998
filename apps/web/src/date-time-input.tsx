import type { DateTimeInputProps } from '@home-energy/mobile/services';
import { radius, spacing, TARGET_SIZE, useTheme } from '@home-energy/mobile/theme';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TARGET_SIZE + 2,
        paddingInline: spacing.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.inset,
        color: colors.text,
        // The typefaces that React Native for Web gives to `Text`.
        font: '1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
