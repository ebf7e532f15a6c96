import { type ReactElement, useLayoutEffect } from 'react';
import type { Document } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { DeletedState, StackScreen } from '../../../shared/layout';
import { HeaderButton } from '../../../shared/navigation/HeaderButton';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { DownloadBoundary } from '../components/DownloadBoundary';
import { PdfViewer } from '../components/PdfViewer';
import { ZoomableImage } from '../components/ZoomableImage';
import { isPdf } from '../domain/files';
import { useDocumentMenu } from '../hooks/useDocumentMenu';
import { useDocumentUri } from '../hooks/useDocumentUri';

function DocumentViewer({
  document,
  page,
}: {
  document: Document;
  page?: number;
}): ReactElement {
  const navigation = useStackNavigation();
  const download = useDocumentUri(document, 'full');
  const showDocumentMenu = useDocumentMenu(navigation.goBack);

  useLayoutEffect(
    () => navigation.setOptions({ title: document.name }),
    [document.name, navigation],
  );

  return (
    <StackScreen>
      <HeaderButton
        label="Document options"
        onPress={() => showDocumentMenu(document)}
      />
      <DownloadBoundary download={download}>
        {uri =>
          isPdf(document) ? (
            <PdfViewer uri={uri} initialPage={page} />
          ) : (
            <ZoomableImage uri={uri} label={document.name} />
          )
        }
      </DownloadBoundary>
    </StackScreen>
  );
}

export function DocumentViewerScreen({
  route,
}: ScreenProps<'DocumentViewer'>): ReactElement {
  const document = findById(useRows().documents, route.params.documentId);
  return document ? (
    <DocumentViewer document={document} page={route.params.page} />
  ) : (
    <DeletedState noun="document" />
  );
}
