import { useWindowDimensions, type ViewStyle } from 'react-native';

export const GUTTER = 16;
export const CARD_RADIUS = 20;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;
const MAX_CONTENT_WIDTH = 760;
export const PRESSED_OPACITY = 0.6;

const LARGE_FONT_SCALE = 1.35;
const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 500;

/** The centred column that holds a screen's content, with its gutters. */
export const columnStyle: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
};

export interface LayoutTraits {
  hasLargeText: boolean;
  /** Side-by-side parts then stack. True for large text and for narrow phones. */
  isCompact: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  /** False for large text and for a short window, where a banner scrolls with the content. */
  isBannerFixed: boolean;
}

export function useLayoutTraits(): LayoutTraits {
  const { width, height, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const isShort = height < SHORT_HEIGHT;
  return {
    hasLargeText,
    isCompact: hasLargeText || width < NARROW_WIDTH,
    isShort,
    isBannerFixed: !hasLargeText && !isShort,
  };
}
