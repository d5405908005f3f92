import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import type { TabRoutes } from './routes';

type TabName = keyof TabRoutes;

const TAB_ICONS = {
  Home: 'home',
  History: 'time',
  Programs: 'list',
  Courses: 'map',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(route: { key: string; name: string }): void {
    // A list listens for this event to scroll to its top when its own tab is tapped again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="small"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </Text>
      <View
        style={[
          styles.underline,
          { backgroundColor: isSelected ? colors.primary : colors.background },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: 4,
    width: '100%',
  },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 3,
    paddingBottom: 4,
    paddingHorizontal: 2,
    paddingTop: 8,
  },
  // Tabs have equal widths, unless a label is wider than this.
  label: { minWidth: 52 },
  underline: { borderRadius: 1, height: 2, width: 28 },
});
