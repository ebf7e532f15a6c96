import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../services';
import { useColors } from '../../ui';

export function PdfView({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      page={initialPage}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(initialPage, pageCount)}
      onPageChanged={onPageChange}
      onError={() => onError()}
      style={[styles.pdf, { backgroundColor: colors.muted }]}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
