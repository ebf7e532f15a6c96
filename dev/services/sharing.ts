import type { PlatformServices } from '../../src/shared/services';

export const shareFile: PlatformServices['shareFile'] = async file => {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
};
