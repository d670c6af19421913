import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FileName } from '@/components/file-name';
import { Chevron } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { useFormatters } from '@/i18n/formatters';
import { joinParts } from '@/i18n/join-parts';
import { useColors } from '@/theme/colors';

import { useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

interface FileRowProps {
  name: string | null;
  description?: string | null;
  size: number;
  onPress(): void;
}

/** An attachment, or a file of an attached archive. */
export function FileRow({ name, description, size, onPress }: FileRowProps): ReactElement {
  const { t } = useInvoiceFormat();
  const { formatFileSize } = useFormatters();
  const colors = useColors();
  const title = name || t('attachments.unnamed');
  const caption = joinParts([
    description,
    size > 0 ? formatFileSize(size) : t('attachments.empty'),
  ]);
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, caption])}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyles.padded,
        rowStyles.inline,
        pressed && { backgroundColor: colors.fill },
      ]}
    >
      <IconTile icon="attach" size={40} tone={size > 0 ? 'accent' : 'neutral'} />
      <View style={[rowStyles.flexible, rowStyles.texts]}>
        <FileName name={title} />
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Chevron />
    </Pressable>
  );
}
