import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../pdf-viewer';
import { useStyles } from './native-pdf-viewer.styles';

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const styles = useStyles();
  // The library trusts every TLS certificate unless told otherwise.
  return <Pdf source={{ uri }} trustAllCerts={false} onError={() => onError()} style={styles.viewer} />;
}
