import axios from 'axios';
import type {
  LocalFile,
  PermissionName,
  PermissionStatus,
  PlatformServices,
} from '../../src/shared/services';
import type { AccountRows } from '../../src/shared/sync';
import { runOperation, simulateLatency } from '../clock';
import { createHome, createPdfFile, createPhotoFile } from '../factories';
import { FakeServer } from '../server/FakeServer';
import { OWNER } from '../server/routes';
import { components } from './components';
import {
  createFileStorage,
  createKeyValueStorage,
  Disk,
  type RunIo,
} from './storage';
import { installSystemEvents } from './systemEvents';
import {
  API_URL,
  createAxiosAdapter,
  createLiveConnections,
  type SendRequest,
} from './transport';

function createPicker(file: LocalFile): jest.Mock<Promise<LocalFile | null>> {
  return jest.fn().mockResolvedValue(file);
}

/** A phone: what persists across launches of the app, and what its user does. */
export class FakeDevice {
  readonly keychain = new Disk();
  readonly keyValues = new Disk();
  readonly files = new Disk();
  readonly uploadedUris: string[] = [];
  readonly permissions: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    photos: 'granted',
  };
  readonly pickers = {
    takePhoto: createPicker(createPhotoFile()),
    pickPhoto: createPicker(createPhotoFile()),
    pickFile: createPicker(createPdfFile()),
  };
  readonly openSettings = jest.fn();
  readonly requestIdToken = jest.fn();
  readonly setAppearance = jest.fn();
  readonly shareFile = jest.fn();

  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private processId = 0;

  constructor(readonly server: FakeServer) {}

  goOffline(): Promise<void> {
    return runOperation(() => this.setIsOnline(false));
  }

  goOnline(): Promise<void> {
    return runOperation(() => this.setIsOnline(true));
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  /** From now on the running app completes no I/O, not even to clean up. */
  killProcess(): void {
    this.processId += 1;
  }

  /** Returns the services of a new process, and routes axios to the server. */
  startProcess(): PlatformServices {
    const runIo = this.createIoRunner();
    const sendRequest: SendRequest = request =>
      runIo(() => (this.isOnline ? this.server.receiveRequest(request) : null));
    const getStatus = async (name: PermissionName) => this.permissions[name];
    axios.defaults.adapter = createAxiosAdapter(sendRequest);
    installSystemEvents();

    return {
      apiUrl: API_URL,
      secureStorage: createKeyValueStorage(this.keychain, runIo),
      keyValueStorage: createKeyValueStorage(this.keyValues, runIo),
      files: {
        ...createFileStorage(this.files, runIo, sendRequest),
        appendToForm: async (form, _, file) => {
          this.uploadedUris.push(file.uri);
          // In place of the bytes, the server gets the type that it would detect.
          form.append('mimeType', file.mimeType);
        },
      },
      network: {
        subscribe: listener => {
          this.networkListeners.add(listener);
          listener(this.isOnline);
          return () => this.networkListeners.delete(listener);
        },
      },
      liveConnections: createLiveConnections(this.server),
      pickers: this.pickers,
      permissions: {
        getStatus,
        requestAccess: getStatus,
        openSettings: this.openSettings,
      },
      requestIdToken: this.requestIdToken,
      shareFile: this.shareFile,
      createPdfThumbnail: async uri => `${uri}.jpg`,
      setAppearance: this.setAppearance,
      components,
    };
  }

  /** A kill can come before an operation, or between it and its result. */
  private createIoRunner(): RunIo {
    const { processId } = this;
    const waitUnlessKilled = async (): Promise<void> => {
      await simulateLatency();
      if (this.processId !== processId) {
        await new Promise(() => undefined);
      }
    };
    return async operation => {
      await waitUnlessKilled();
      const result = await operation();
      await waitUnlessKilled();
      return result;
    };
  }
}

/** The account has one home, unless `rows` says otherwise. */
export function createServer(rows: Partial<AccountRows> = {}): FakeServer {
  return new FakeServer({ homes: [createHome()], ...rows });
}

export function createSignedInDevice(server: FakeServer): FakeDevice {
  const device = new FakeDevice(server);
  const { user, refreshToken } = server.accounts.createSession(OWNER);
  device.keychain.set('session.v1', JSON.stringify({ user, refreshToken }));
  return device;
}
