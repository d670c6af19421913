import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';

import { rowStyles } from './row-styles';

/** A line of secondary text, with an optional control at its right. */
export function Caption({
  text,
  trailing,
}: {
  text: string;
  trailing?: ReactElement | null;
}): ReactElement | null {
  if (text === '' && !trailing) return null;
  return (
    <View style={rowStyles.inline}>
      <AppText variant="label" color="textSecondary" selectable style={rowStyles.flexible}>
        {text}
      </AppText>
      {trailing}
    </View>
  );
}
