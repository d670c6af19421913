import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/services/pdf-view';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;
/** Both native views report this text, and no error code. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password';

export function NativePdfView({
  uri,
  password,
  backgroundColor,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // On iOS a new password alone does not reload the document.
      key={password}
      source={{ uri }}
      password={password ?? ''}
      style={{ flex: 1, backgroundColor }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      // A visible signature is an annotation.
      enableAnnotationRendering
      // The default is an untranslated download percentage.
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={({ message }) =>
        onError(message.includes(PASSWORD_ERROR_MESSAGE) ? 'password_required' : 'unreadable')
      }
    />
  );
}
