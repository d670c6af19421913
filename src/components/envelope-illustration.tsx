import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors, useColors } from '@/theme/colors';
import { useLayoutTraits } from '@/theme/layout';

const COMPACT_SCALE = 0.65;

// The envelope is the brand mark, so it keeps its colours in both schemes.
const PAPER_COLOR = lightColors.surface;
const ENVELOPE_COLOR = lightColors.accent;
const ENVELOPE_BACK_COLOR = '#1C2A8C';
const TEXT_LINE_COLOR = '#C5CBEE';

interface EnvelopeIllustrationProps {
  size?: number;
  /** Off while a file is being verified, when a checkmark would read as its result. */
  hasCheckmark?: boolean;
}

export function EnvelopeIllustration({
  size = 180,
  hasCheckmark = true,
}: EnvelopeIllustrationProps): ReactElement {
  const colors = useColors();
  const drawnSize = useLayoutTraits().isCompact ? size * COMPACT_SCALE : size;
  return (
    <View aria-hidden>
      <Svg width={drawnSize} height={drawnSize} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={90} fill={colors.accentSurface} />
        <Rect x={22} y={66} width={136} height={80} rx={12} fill={ENVELOPE_BACK_COLOR} />
        <Rect x={39} y={22} width={102} height={108} rx={9} fill={PAPER_COLOR} />
        <Path
          d="M55 43h46M55 57h70M55 71h58"
          stroke={TEXT_LINE_COLOR}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M22 76l68 40 68-40v64a12 12 0 0 1-12 12H34a12 12 0 0 1-12-12z"
          fill={ENVELOPE_COLOR}
        />
        <Circle cx={90} cy={116} r={20} fill={PAPER_COLOR} />
        <Path
          d={hasCheckmark ? 'M81 117l7 7 12-15' : 'M81 116h.1M90 116h.1M99 116h.1'}
          fill="none"
          stroke={ENVELOPE_COLOR}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
