import type { ComponentProps } from 'react';
import { Column, Figure, Text } from '../../ui/index.ts';

/** Stands for a figure that is unknown or does not apply. */
export const NO_VALUE = '–';

export function LabelledFigure(props: { label: string } & ComponentProps<typeof Figure>) {
  const { label, ...figureProps } = props;
  return (
    <Column accessible gap="none" flex>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Figure {...figureProps} />
    </Column>
  );
}
