import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
}

export function Text(props: TextProps) {
  const { variant = 'body', color = 'text', align, tabular, style, ...nativeProps } = props;
  const { colors } = useTheme();
  return (
    <NativeText
      {...nativeProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'hero' | 'figure';
}

/** A large number with a smaller unit. */
export function Figure({ value, unit, variant = 'figure' }: FigureProps) {
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.5}>
      {value}
      {unit !== undefined && (
        <Text
          variant={variant}
          color="secondary"
          style={{ fontSize: variant === 'hero' ? 20 : 14, fontWeight: '400' }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
