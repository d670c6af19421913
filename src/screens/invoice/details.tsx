import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { DetailGroup } from '@/core/invoice/model';
import { useColors } from '@/theme/colors';
import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { FieldList } from './field-list';
import { useInvoiceFormat } from './invoice-format';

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

interface DetailsToggleProps {
  subject: string;
  isExpanded: boolean;
  onPress(): void;
}

function DetailsToggle({ subject, isExpanded, onPress }: DetailsToggleProps): ReactElement {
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
  panel: { padding: 12, borderRadius: 14, gap: 16 },
  group: { gap: 6 },
});
