import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Document, DocumentType } from '../../../shared/api/types';
import { Icon, TONES } from '../../../shared/ui';
import { DOCUMENT_TYPES } from '../domain/documentTypes';
import { useDocumentUri } from '../hooks/useDocumentUri';

interface ThumbnailProps {
  /** Until there is a `uri`, the icon of `type` is shown. */
  uri: string | undefined;
  type: DocumentType;
  className?: string;
}

export function Thumbnail({
  uri,
  type,
  className = 'h-12 w-12',
}: ThumbnailProps): ReactElement {
  const { icon, tone } = DOCUMENT_TYPES[type];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-xl border border-border',
        TONES[tone].tint,
        className,
      )}
    >
      {uri === undefined ? (
        <Icon icon={icon} tone={tone} size={24} />
      ) : (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface DocumentThumbnailProps {
  document: Document;
  className?: string;
}

export function DocumentThumbnail({
  document,
  className,
}: DocumentThumbnailProps): ReactElement {
  const { data: uri } = useDocumentUri(document, 'thumbnail');
  return <Thumbnail uri={uri} type={document.type} className={className} />;
}
