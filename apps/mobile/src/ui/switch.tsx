import { Switch as NativeSwitch, Platform, View } from 'react-native';
import { ListRow, type ListRowProps } from './list-row.tsx';
import { spacing, TARGET_SIZE, useTheme } from './theme.ts';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <View style={{ minHeight: TARGET_SIZE, justifyContent: 'center', padding: spacing.sm }}>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        trackColor={{ false: colors.outline, true: colors.text }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.card}
        {...Platform.select({ web: { activeThumbColor: colors.card } })}
      />
    </View>
  );
}

export type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'subtitle' | 'icon'>;

export function SwitchRow({ subtitle, icon, ...switchProps }: SwitchRowProps) {
  const trailing = <Switch {...switchProps} />;
  return <ListRow title={switchProps.label} subtitle={subtitle} icon={icon} trailing={trailing} />;
}
