import { liveConnections } from '../src/shared/native/liveConnections';
import type { PlatformServices } from '../src/shared/services';
import { DatePicker } from './components/DatePicker';
import { OptionPicker } from './components/OptionPicker';
import { PdfView } from './components/PdfView';
import { Skeleton } from './components/Skeleton';
import { setAppearance } from './services/appearance';
import { files } from './services/files';
import { network } from './services/network';
import { requestIdToken } from './services/openId';
import { createPdfThumbnail } from './services/pdf';
import { permissions } from './services/permissions';
import { pickers } from './services/pickers';
import { shareFile } from './services/sharing';
import { createStorage } from './services/storage';

export function createBrowserServices(): PlatformServices {
  return {
    apiUrl: `${location.origin}/api`,
    secureStorage: createStorage('secure.'),
    keyValueStorage: createStorage('keyValue.'),
    files,
    network,
    // The phone's adapter needs only WebSocket and XMLHttpRequest.
    liveConnections,
    pickers,
    permissions,
    requestIdToken,
    shareFile,
    createPdfThumbnail,
    setAppearance,
    components: { PdfView, DatePicker, OptionPicker, Skeleton },
  };
}
