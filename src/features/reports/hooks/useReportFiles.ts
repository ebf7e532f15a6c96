import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { LIMITS } from '../../../shared/api/limits';
import { type LocalFile, useServices } from '../../../shared/services';
import { type Action, useAction, useDialogs } from '../../../shared/ui';
import { useCamera, validateFileSize } from '../../documents';

export interface ReportFiles {
  canScanPage: boolean;
  pickPdf: Action;
  scanPage: Action;
  showPageMenu(page: LocalFile): void;
}

/** Edits `files`: one PDF, or the pages of a scan. */
export function useReportFiles(
  files: LocalFile[],
  setFiles: (files: LocalFile[]) => void,
): ReportFiles {
  const { pickers } = useServices();
  const { showMenu } = useDialogs();
  const camera = useCamera();

  /** Replaces the file at `index`, or appends at `files.length`. */
  function storeFile(index: number, file: LocalFile | null): void {
    if (file) {
      validateFileSize(file);
      setFiles([...files.slice(0, index), file, ...files.slice(index + 1)]);
    }
  }

  function showPageMenu(page: LocalFile): void {
    const index = files.indexOf(page);
    const otherPages = files.filter(file => file !== page);
    const movePage = (newIndex: number): void =>
      setFiles([
        ...otherPages.slice(0, newIndex),
        page,
        ...otherPages.slice(newIndex),
      ]);

    showMenu(`Page ${index + 1}`, [
      {
        label: 'Retake',
        icon: Camera,
        onSelect: async () => storeFile(index, await camera.takePhoto()),
      },
      index > 0 && {
        label: 'Move earlier',
        icon: ArrowLeft,
        onSelect: () => movePage(index - 1),
      },
      index < files.length - 1 && {
        label: 'Move later',
        icon: ArrowRight,
        onSelect: () => movePage(index + 1),
      },
      {
        label: 'Remove page',
        icon: Trash,
        tone: 'destructive',
        onSelect: () => setFiles(otherPages),
      },
    ]);
  }

  return {
    canScanPage: camera.isAvailable && files.length < LIMITS.scanPageCount,
    pickPdf: useAction(async () => storeFile(0, await pickers.pickFile('pdf'))),
    scanPage: useAction(async () =>
      storeFile(files.length, await camera.takePhoto()),
    ),
    showPageMenu,
  };
}
