import type { FilePickers, LocalFile } from '../../src/shared/services';

const PDF_TYPES = 'application/pdf';
const IMAGE_TYPES = 'image/*,.heic';

function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

function openFileChooser(accept: string): Promise<LocalFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toLocalFile(file) : null);
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const pickers: FilePickers = {
  takePhoto: () => openFileChooser(IMAGE_TYPES),
  pickPhoto: () => openFileChooser(IMAGE_TYPES),
  pickFile: accepted =>
    openFileChooser(
      accepted === 'pdf' ? PDF_TYPES : `${PDF_TYPES},${IMAGE_TYPES}`,
    ),
};
