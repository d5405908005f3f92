import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_OPTIONS } from '../../components/languageOptions';
import { PickerField } from '../../components/PickerField';

/** Sets the language while signed out. A new account adopts it, and an existing one replaces it. */
export function LanguagePicker(): ReactNode {
  const { i18n, t } = useTranslation();

  return (
    <View style={styles.container}>
      <PickerField
        variant="inline"
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={(language) => void i18n.changeLanguage(language)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-end', paddingTop: 6 },
});
