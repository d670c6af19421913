import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/app-text-input';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useColors } from '@/theme/colors';
import { TOUCH_TARGET_SIZE, useLayoutTraits } from '@/theme/layout';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('home');
  const colors = useColors();
  const { hasLargeText } = useLayoutTraits();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={19} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t(hasLargeText ? 'search.shortPlaceholder' : 'search.placeholder')}
        value={query}
        onChangeText={onChangeQuery}
        returnKeyType="search"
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
});
