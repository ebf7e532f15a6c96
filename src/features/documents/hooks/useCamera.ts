import { useEffect, useState } from 'react';
import { type LocalFile, useServices } from '../../../shared/services';
import { useIsForeground } from '../../../shared/sync';

interface Camera {
  /** False while access is denied, and until the status is known. */
  isAvailable: boolean;
  takePhoto(): Promise<LocalFile | null>;
}

export function useCamera(): Camera {
  const { permissions, pickers } = useServices();
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState(false);

  // The user may have changed the permission in Settings.
  useEffect(() => {
    if (isForeground) {
      void permissions
        .getStatus('camera')
        .then(status => setIsAvailable(status !== 'denied'));
    }
  }, [isForeground, permissions]);

  async function takePhoto(): Promise<LocalFile | null> {
    const status = await permissions.requestAccess('camera');
    setIsAvailable(status !== 'denied');
    return status === 'granted' ? pickers.takePhoto() : null;
  }

  return { isAvailable, takePhoto };
}
