import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/colors';
import { columnStyle, GUTTER, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** The root of a screen. It keeps its children clear of the system bars. */
export function Screen({
  isSheet,
  children,
}: PropsWithChildren<{ isSheet?: boolean }>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar; Android presents it full screen.
  const startsBelowStatusBar = isSheet && Platform.OS === 'ios';
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: startsBelowStatusBar ? 8 : insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  /** The button that leaves the screen. */
  navigation?: 'back' | 'close';
  /** A string is set as the title; an element is centred as it is. */
  title?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ navigation, title, trailing }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View style={[columnStyle, styles.header]}>
      <View style={styles.headerSlot}>
        {navigation && (
          <IconButton
            icon={navigation === 'back' ? 'chevron-back' : 'close'}
            label={t(navigation)}
            onPress={() => router.back()}
          />
        )}
      </View>
      <View style={styles.headerTitle}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="name"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            isCentered
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.headerSlot}>{trailing}</View>
    </View>
  );
}

export function ScreenTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="title"
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

/** The scrolling column of a screen. */
export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[columnStyle, styles.body]}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}

/** The actions that stay at the bottom of a screen. They scroll when large text overflows them. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      style={styles.footer}
      contentContainerStyle={[columnStyle, styles.footerContent]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  headerSlot: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  headerTitle: { flex: 1, alignItems: 'center' },
  title: { paddingBottom: 12 },
  body: { flexGrow: 1, paddingBottom: GUTTER },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footerContent: { gap: 8, paddingVertical: 12 },
});
