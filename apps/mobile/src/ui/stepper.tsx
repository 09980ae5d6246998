import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { addSteps, type AdjustableProps } from './adjustable.ts';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

interface StepperProps extends AdjustableProps {
  variant?: 'strong' | 'figure' | 'hero';
}

export function Stepper({ variant = 'figure', ...props }: StepperProps) {
  const { label, value, min, max, onChange, formatValue = String, disabled = false } = props;
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} justify="space-between">
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(addSteps(props, -1))}
      />
      <Text variant={variant} tabular aria-live="polite">
        {formatValue(value)}
      </Text>
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(addSteps(props, 1))}
      />
    </Row>
  );
}
