import { useReducedMotion } from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 500;

/** The style that makes an `Animated.View` move to each new value of `property`. */
export function useTransitionStyle<Property extends string>(property: Property) {
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return { transitionProperty: property, transitionDuration };
}
