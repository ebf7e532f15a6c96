import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { type LocalFile, useServices } from '../../../shared/services';
import { type MenuItem, useDialogs } from '../../../shared/ui';
import { validateFileSize } from '../domain/files';
import { useCamera } from './useCamera';

type FileHandler = (file: LocalFile) => unknown;

/** Returns a function that lists the camera, photos and files as menu items. */
export function useFileSources(): (
  onPicked: FileHandler,
) => (MenuItem | false)[] {
  const { permissions, pickers } = useServices();
  const { showConfirmation } = useDialogs();
  const camera = useCamera();

  async function pickPhoto(): Promise<LocalFile | null> {
    if ((await permissions.requestAccess('photos')) === 'granted') {
      return pickers.pickPhoto();
    }
    showConfirmation({
      title: 'Allow access to your photos',
      message:
        'Photo access is off for Lintel. Turn it on in Settings to choose a photo.',
      confirmLabel: 'Open Settings',
      onConfirm: () => permissions.openSettings(),
    });
    return null;
  }

  return onPicked => {
    async function acceptFile(file: LocalFile | null): Promise<void> {
      if (file) {
        validateFileSize(file);
        await onPicked(file);
      }
    }
    return [
      camera.isAvailable && {
        label: 'Take a photo',
        icon: Camera,
        onSelect: () => camera.takePhoto().then(acceptFile),
      },
      {
        label: 'Choose a photo',
        icon: Images,
        onSelect: () => pickPhoto().then(acceptFile),
      },
      {
        label: 'Choose a file',
        icon: FolderOpen,
        onSelect: () => pickers.pickFile('pdfOrImage').then(acceptFile),
      },
    ];
  };
}
