import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from './theme.ts';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  flex?: boolean;
}

export function Column({ gap = 'md', align, justify, flex, style, ...viewProps }: FlexProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, flex && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} align={align} style={[layout, style]} />;
}
