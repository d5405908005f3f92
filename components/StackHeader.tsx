import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { IconButton } from './IconButton';
import { CONTENT_COLUMN_STYLE } from './Screen';
import { Text } from './Text';

/** The back button and title of a pushed screen. `children` are icon buttons at its end. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonsWidth = Children.toArray(children).length * SIZES.touchTarget;

  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <Text
        role="heading"
        variant="stackTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.end, { minWidth: buttonsWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN_STYLE,
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZES.headerHeight,
    paddingHorizontal: 8,
  },
  start: { flex: 1, minWidth: SIZES.touchTarget },
  end: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
