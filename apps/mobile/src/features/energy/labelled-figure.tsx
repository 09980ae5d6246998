import type { ComponentProps } from 'react';
import { Column, Figure, Text } from '../../ui/index.ts';

/** Stands for a figure that is unknown or does not apply. */
export const NO_VALUE = '–';

/** Two share a line of a wrapping `Row`, unless one needs more than half of it. */
export function LabelledFigure(props: { label: string } & ComponentProps<typeof Figure>) {
  const { label, ...figureProps } = props;
  return (
    <Column accessible gap="none" style={{ flexGrow: 1, flexShrink: 1, minWidth: '47%' }}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Figure {...figureProps} />
    </Column>
  );
}
