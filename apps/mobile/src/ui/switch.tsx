import { Switch as NativeSwitch, Platform, StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './list-row.tsx';
import { DISABLED_OPACITY, spacing, TARGET_SIZE, useTheme, type Theme } from './theme.ts';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function getColorProps({ colors }: Theme, value: boolean) {
  // Android's thumb overhangs its track, so it has to contrast with the card.
  if (Platform.OS === 'android') {
    return {
      trackColor: { false: colors.hairline, true: colors.outline },
      thumbColor: value ? colors.text : colors.outline,
    };
  }
  return {
    trackColor: { false: colors.outline, true: colors.text },
    ios_backgroundColor: colors.outline,
    thumbColor: colors.card,
    ...Platform.select({ web: { activeThumbColor: colors.card } }),
  };
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        style={Platform.OS === 'web' && [styles.webSwitch, disabled && styles.disabled]}
        {...getColorProps(theme, value)}
      />
    </View>
  );
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'subtitle' | 'icon'>;

export function SwitchRow({ subtitle, icon, ...switchProps }: SwitchRowProps) {
  const trailing = <Switch {...switchProps} />;
  return <ListRow title={switchProps.label} subtitle={subtitle} icon={icon} trailing={trailing} />;
}

const styles = StyleSheet.create({
  container: { minHeight: TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  // A browser ignores `hitSlop`. There, `height` sizes the thumb, and the track follows the box.
  webSwitch: {
    width: 54,
    height: 26,
    minHeight: TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
