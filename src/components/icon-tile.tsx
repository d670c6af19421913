import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneColors, useColors, type Tone } from '@/theme/colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** The size of the tile that leads a `ListRow`. */
export const ROW_TILE_SIZE = 32;

type IconTileProps = ({ icon: IconName } | { letters: string }) & {
  size?: number;
  tone?: Tone;
  isRound?: boolean;
};

/** A tinted square or circle with an icon, or with up to two letters. */
export function IconTile(props: IconTileProps): ReactElement {
  const { size = 44, tone = 'accent', isRound } = props;
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size * 0.28,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {'icon' in props ? (
        <Icon name={props.icon} size={Math.round(size * 0.52)} color={foreground} />
      ) : (
        <AppText
          variant={size >= 40 ? 'bodyStrong' : 'badge'}
          color={foreground}
          allowFontScaling={false}
        >
          {props.letters}
        </AppText>
      )}
    </View>
  );
}
