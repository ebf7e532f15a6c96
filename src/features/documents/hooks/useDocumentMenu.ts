import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { Document } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services';
import { type AccountRows, useRows, useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';

function describeDeletion(
  document: Document,
  { reports, expenses }: AccountRows,
): string {
  if (reports.some(report => report.documentId === document.id)) {
    return 'The findings from this report go with it. Projects made from them stay.';
  }
  if (expenses.some(expense => expense.documentId === document.id)) {
    return 'Its expense stays, without a receipt.';
  }
  return "The file is removed for good. This can't be undone.";
}

/** Returns a function that shows a document's menu. */
export function useDocumentMenu(
  onDelete?: () => void,
): (document: Document) => void {
  const navigation = useStackNavigation();
  const services = useServices();
  const rows = useRows();
  const { fileCache, writer } = useSession();
  const { showMenu, confirmDeletion } = useDialogs();

  async function shareDocument(document: Document): Promise<void> {
    const { name, mimeType } = document;
    const uri = await fileCache.getOriginalUri(document);
    await services.shareFile({ uri, name, mimeType });
  }

  function confirmDocumentDeletion(document: Document): void {
    confirmDeletion({
      noun: 'document',
      consequence: describeDeletion(document, rows),
      onDelete() {
        onDelete?.();
        return writer.deleteRow('documents', document);
      },
    });
  }

  return document => {
    const openForm = (): void =>
      navigation.navigate('DocumentForm', { documentId: document.id });
    showMenu(document.name, [
      { label: 'Rename or change type', icon: Pencil, onSelect: openForm },
      { label: 'Move to a project', icon: FolderInput, onSelect: openForm },
      { label: 'Share', icon: Share, onSelect: () => shareDocument(document) },
      {
        label: 'Delete document',
        icon: Trash,
        tone: 'destructive',
        onSelect: () => confirmDocumentDeletion(document),
      },
    ]);
  };
}
