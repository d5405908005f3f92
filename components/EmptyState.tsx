import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Ripples } from './Ripples';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** Fills a screen that has nothing to show, or could not load: a picture, a line and an action. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.container}>
      <Ripples size={176}>
        <Icon name={icon} size={44} color="accent" />
      </Ripples>
      <View style={styles.texts}>
        <Text role="heading" variant="value" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SIZES.gutter,
    justifyContent: 'center',
    paddingVertical: SIZES.gutter,
  },
  texts: { gap: 6, maxWidth: 320 },
  button: { minWidth: 220 },
});
