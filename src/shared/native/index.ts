import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme } from 'nativewind';
import type { PlatformServices } from '../services';
import { resolveApiUrl } from './apiUrl';
import { DatePicker } from './components/DatePicker';
import { OptionPicker } from './components/OptionPicker';
import { PdfView } from './components/PdfView';
import { Skeleton } from './components/Skeleton';
import { createFileStorage } from './files';
import { liveConnections } from './liveConnections';
import { createNetworkStatus } from './network';
import { requestIdToken } from './openId';
import { createPdfThumbnail } from './pdfThumbnail';
import { createPermissions } from './permissions';
import { pickers } from './pickers';
import { createSecureStorage } from './secureStorage';
import { shareFile } from './sharing';

// Babel replaces this variable with its value when the bundle is built.
declare const process: { env: { LINTEL_API_URL?: string } };

export function createNativeServices(): PlatformServices {
  return {
    apiUrl: resolveApiUrl(process.env.LINTEL_API_URL, { isDebug: __DEV__ }),
    secureStorage: createSecureStorage(AsyncStorage),
    // The default instance stays out of iOS backups, as `files` does.
    keyValueStorage: AsyncStorage,
    files: createFileStorage(),
    network: createNetworkStatus(),
    liveConnections,
    pickers,
    permissions: createPermissions(AsyncStorage),
    requestIdToken,
    shareFile,
    createPdfThumbnail,
    setAppearance: colorScheme.set,
    components: { PdfView, DatePicker, OptionPicker, Skeleton },
  };
}
