import Pdf from 'react-native-pdf';

import { useTheme } from '@app/theme/useTheme';

import type { PdfViewProps } from '../../NativeViews';
import { ViewLoadingIndicator } from './ViewLoadingIndicator';

export function NativePdfView({ source, onError, style }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <Pdf
      source={source}
      // The default disables TLS certificate validation.
      trustAllCerts={false}
      renderActivityIndicator={() => <ViewLoadingIndicator />}
      onError={onError}
      style={[{ backgroundColor: colors.background }, style]}
    />
  );
}
