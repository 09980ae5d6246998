import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/use-connection.ts';
import { useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface StarButtonProps {
  value: boolean;
  onChange(value: boolean): void;
  loading: boolean;
}

/** Puts an item on the dashboard or takes it off, and is disabled offline. */
export function StarButton({ value, onChange, loading }: StarButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('common.star')}
      aria-checked={value}
      disabled={!isOnline || loading}
      onPress={() => onChange(!value)}
      style={{ alignItems: 'center' }}
    >
      <Star size={22} strokeWidth={1.75} color={colors.text} fill={value ? colors.text : 'none'} />
    </Touchable>
  );
}
