import { View } from 'react-native';
import { Card, createStyles, radius, Row, Section, Text } from '../../ui/index.ts';

export function Instructions({ title, steps }: { title: string; steps: string[] }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card role="list">
        {steps.map((step, index) => (
          <Row key={step} role="listitem" align="flex-start">
            <View style={styles.number}>
              <Text variant="label" color="background" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
