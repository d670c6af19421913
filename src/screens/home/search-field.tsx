import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useColors } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { textStyles } from '@/theme/typography';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('home');
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeQuery('')}
          isPlain
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: textStyles.paragraph.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
