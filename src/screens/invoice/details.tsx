import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Field, FieldGrid } from '@/components/field';
import { Icon } from '@/components/icon';
import type { DetailGroup } from '@/core/invoice/model';
import { useColors } from '@/theme/colors';
import { GUTTER, PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

/** A longer value takes the whole width instead of one column. */
const MAX_COLUMN_TEXT_LENGTH = 24;
const TOGGLE_TEXT_HEIGHT = 18;

/** The button that discloses `groups`, and the panel that it shows. Both are null without groups. */
export function useDetails(
  subject: string,
  groups: DetailGroup[],
): { toggle: ReactElement | null; panel: ReactElement | null } {
  const [isExpanded, setIsExpanded] = useState(false);
  if (groups.length === 0) return { toggle: null, panel: null };
  return {
    toggle: (
      <DetailsToggle
        subject={subject}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
    panel: isExpanded ? <DetailsPanel groups={groups} /> : null,
  };
}

interface DisclosureProps {
  isExpanded: boolean;
  onPress(): void;
}

function DetailsToggle({
  subject,
  isExpanded,
  onPress,
}: DisclosureProps & { subject: string }): ReactElement {
  const { t } = useInvoiceFormat();
  return (
    <Pressable
      role="button"
      aria-label={t('detailsOf', { subject })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.toggle, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <AppText variant="labelStrong" color="accent">
        {t('details')}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
    </Pressable>
  );
}

/** A whole row of a card that shows or hides other rows. */
export function DisclosureRow({
  title,
  subtitle,
  isExpanded,
  onPress,
}: DisclosureProps & { title: string; subtitle?: string }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyles.inline,
        styles.disclosureRow,
        pressed && { backgroundColor: colors.fill },
      ]}
    >
      <View style={rowStyles.flexible}>
        <AppText color="accent">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
    </Pressable>
  );
}

function DetailsPanel({ groups }: { groups: DetailGroup[] }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      {groups.map((group, index) => (
        <DetailGroupView key={index} group={group} />
      ))}
    </View>
  );
}

export function DetailGroupView({ group }: { group: DetailGroup }): ReactElement {
  const { t, formatField } = useInvoiceFormat();
  return (
    <View style={styles.group}>
      {group.name && (
        <AppText role="heading" variant="labelStrong">
          {t(`groups.${group.name}`)}
        </AppText>
      )}
      <FieldList
        fields={group.fields.map((field) => ({
          label: t(`fields.${field.name}`),
          value: formatField(field),
        }))}
      />
    </View>
  );
}

interface LabelledValue {
  label: string;
  value: string;
}

/** Consecutive short values share a two-column grid. */
export function FieldList({ fields }: { fields: LabelledValue[] }): ReactElement {
  const isShort = (field?: LabelledValue): boolean =>
    field !== undefined && field.value.length <= MAX_COLUMN_TEXT_LENGTH;
  const grids: LabelledValue[][] = [];
  for (const field of fields) {
    const lastGrid = grids[grids.length - 1];
    if (lastGrid && isShort(lastGrid[0]) && isShort(field)) lastGrid.push(field);
    else grids.push([field]);
  }
  return (
    <View style={styles.fields}>
      {grids.map((grid, gridIndex) => (
        <FieldGrid key={gridIndex}>
          {grid.map((field, index) => (
            <Field key={index} {...field} />
          ))}
        </FieldGrid>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends past the text, without adding to the height of its row.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: (TOGGLE_TEXT_HEIGHT - TOUCH_TARGET_SIZE) / 2,
    zIndex: 1,
  },
  disclosureRow: { minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 11 },
  panel: { padding: 12, borderRadius: 14, gap: 16 },
  group: { gap: 6 },
  fields: { gap: 12 },
});
