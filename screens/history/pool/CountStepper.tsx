import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';

interface CountStepperProps extends ComponentProps<typeof Stepper> {
  /** The value with its noun, such as "3 lengths". */
  valueText: string;
}

export function CountStepper({ valueText, ...stepperProps }: CountStepperProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Stepper {...stepperProps}>
        <Text isTabular variant="value">
          {valueText}
        </Text>
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
});
