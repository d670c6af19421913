import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View, type ImageStyle } from 'react-native';
import ImageZoomViewer from 'react-native-image-zoom-viewer';

import { orientSize, type ImageSize } from '@/core/image/image-size';
import type { LoadedImage } from '@/stores/documents/load-image';
import { lightColors } from '@/theme/colors';

const MAX_ZOOM = 8;
/** Android refuses to draw a bitmap of more than 100 MB, at 4 bytes a pixel. */
const MAX_ANDROID_PIXEL_COUNT = 20_000_000;

/** By TIFF Orientation. The mirror applies before the rotation. */
const orientationTransforms: Record<number, { rotation: number; isMirrored?: boolean }> = {
  2: { rotation: 0, isMirrored: true },
  3: { rotation: 180 },
  4: { rotation: 180, isMirrored: true },
  5: { rotation: 270, isMirrored: true },
  6: { rotation: 90 },
  7: { rotation: 90, isMirrored: true },
  8: { rotation: 270 },
};

interface ZoomableImageProps {
  image: LoadedImage;
  onError(): void;
}

export function ZoomableImage({ image, onError }: ZoomableImageProps): ReactElement {
  const [frame, setFrame] = useState<ImageSize | null>(null);
  const fittedSize = frame && fitInside(image.size, frame);
  return (
    <View
      testID="zoomable-image"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {fittedSize && (
        <ImageZoomViewer
          // The viewer reads the image's size once, and ignores a change of its own height.
          key={`${frame.width}x${frame.height}`}
          imageUrls={[{ url: image.uri, ...fittedSize }]}
          renderImage={() => <DetailedImage image={image} size={fittedSize} onError={onError} />}
          renderIndicator={() => <View />}
          backgroundColor="transparent"
          saveToLocalByLongPress={false}
          minScale={1}
          maxScale={MAX_ZOOM}
        />
      )}
    </View>
  );
}

function fitInside({ width, height }: ImageSize, frame: ImageSize): ImageSize {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: Math.max(width * scale, 1), height: Math.max(height * scale, 1) };
}

/**
 * The platforms decode an image at the size of its view, which zooming would blur. So the view
 * is laid out at the image's resolution, and scaled down to `size`.
 */
function DetailedImage({
  image,
  size,
  onError,
}: ZoomableImageProps & { size: ImageSize }): ReactElement {
  const { t } = useTranslation('document');
  const { rotation = 0, isMirrored } = orientationTransforms[image.orientation] ?? {};
  const fullScale = image.size.width / PixelRatio.get() / size.width;
  const layoutScale = Math.min(Math.max(fullScale, 1), MAX_ZOOM);
  const storedSize = orientSize(size, image.orientation);
  const fitsInBitmap = image.size.width * image.size.height <= MAX_ANDROID_PIXEL_COUNT;

  const layout: ImageStyle = {
    width: storedSize.width * layoutScale,
    height: storedSize.height * layoutScale,
    transform: [
      { scale: 1 / layoutScale },
      { rotate: `${rotation}deg` },
      { scaleX: isMirrored ? -1 : 1 },
    ],
  };
  return (
    <View style={[styles.paper, size]}>
      <Image
        accessible
        role="img"
        aria-label={t('image.label')}
        accessibilityIgnoresInvertColors
        source={{ uri: image.uri }}
        resizeMode="stretch"
        resizeMethod={fitsInBitmap ? 'none' : 'resize'}
        fadeDuration={0}
        onError={onError}
        style={layout}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Transparent pixels show paper in either colour scheme.
  paper: { alignItems: 'center', justifyContent: 'center', backgroundColor: lightColors.surface },
});
