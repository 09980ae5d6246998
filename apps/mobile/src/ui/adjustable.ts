import { clampToRange } from '@home-energy/core/numbers';
import { Platform, type ViewProps } from 'react-native';

export interface AdjustableProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** The value as it is shown and spoken: "40%". */
  formatValue?(value: number): string;
  disabled?: boolean;
}

const STEP_COUNTS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export function addSteps({ value, min, max, step = 1 }: AdjustableProps, stepCount: number) {
  // Rounded, because fractional steps accumulate floating-point error.
  return Number(clampToRange(value + stepCount * step, min, max).toFixed(6));
}

/** The props that make a `View` a slider for screen readers and keyboards. */
export function getAdjustableViewProps(props: AdjustableProps): ViewProps {
  const { label, value, min, max, onChange, formatValue = String, disabled = false } = props;

  function adjustValue(stepCount: number) {
    const nextValue = addSteps(props, stepCount);
    if (!disabled && nextValue !== value) onChange(nextValue);
  }

  function onKeyDown(event: { key: string; preventDefault(): void }) {
    const stepCount = STEP_COUNTS_BY_KEY[event.key];
    if (stepCount === undefined) return;
    event.preventDefault();
    adjustValue(stepCount);
  }

  return {
    accessible: true,
    role: 'slider',
    tabIndex: disabled ? -1 : 0,
    'aria-label': label,
    'aria-disabled': disabled,
    // React Native stores these three as integers, and rejects a fraction.
    'aria-valuemin': Math.round(min),
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': formatValue(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...Platform.select({ web: { onKeyDown } }),
  };
}
