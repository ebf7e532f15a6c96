import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  AuthProvider,
  useAuthenticator,
  useAuthState,
} from '../src/features/auth/hooks/authenticator';
import type { Authenticator } from '../src/features/auth/services/Authenticator';
import type { Document, Expense, Project, User } from '../src/shared/api/types';
import { findById } from '../src/shared/collections';
import { ServicesContext } from '../src/shared/services';
import {
  type AccountRows,
  ConnectivityProvider,
  type Edit,
  type EditableResource,
  isRejected,
  type Row,
  type Session,
  SessionProvider,
  type UpdateBodies,
  useRows,
} from '../src/shared/sync';
import { flushIo, runOperation } from './clock';
import {
  createServer,
  createSignedInDevice,
  type FakeDevice,
} from './device/FakeDevice';
import type { FakeServer } from './server/FakeServer';
import { PASSWORD } from './server/routes';

type Rows = ReturnType<typeof useRows>;

function RowsObserver({ app }: { app: HeadlessApp }): null {
  app.renderedRows.push(useRows());
  return null;
}

function SessionObserver({ app }: { app: HeadlessApp }): ReactElement | null {
  const state = useAuthState();
  app.authenticator = useAuthenticator();
  return state.status === 'signedIn' ? (
    <SessionProvider key={state.session.clientId} session={state.session}>
      <RowsObserver app={app} />
    </SessionProvider>
  ) : null;
}

function requireValue<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) {
    throw new Error(`the app has no ${name}`);
  }
  return value;
}

/** The app's session and sync layer, without its screens. */
export class HeadlessApp {
  /** What a screen would have shown at each render, oldest first. */
  renderedRows: Rows[] = [];
  authenticator!: Authenticator;
  readonly server: FakeServer;
  private unmount?: () => void;

  constructor(readonly device: FakeDevice) {
    this.server = device.server;
  }

  get rows(): Rows {
    return requireValue(this.renderedRows.at(-1), 'rows');
  }

  get session(): Session {
    const state = this.authenticator.store.getState();
    return requireValue(
      state.status === 'signedIn' ? state.session : undefined,
      'session',
    );
  }

  get edits(): Edit[] {
    return this.session.outbox.edits;
  }

  get rejectedEdit(): Edit {
    return requireValue(this.edits.find(isRejected), 'rejected edit');
  }

  /** Kills the running process, if there is one, and starts another. */
  async restartProcess(): Promise<void> {
    this.killProcess();
    const { unmount } = render(
      <ServicesContext value={this.device.startProcess()}>
        <ConnectivityProvider>
          <AuthProvider>
            <SessionObserver app={this} />
          </AuthProvider>
        </ConnectivityProvider>
      </ServicesContext>,
    );
    this.unmount = unmount;
    await flushIo();
  }

  killProcess(): void {
    this.device.killProcess();
    this.unmount?.();
    this.renderedRows = [];
  }

  signIn({ email }: User): Promise<void> {
    return runOperation(() =>
      this.authenticator.signIn('/auth/login', { email, password: PASSWORD }),
    );
  }

  signOut(): Promise<void> {
    return runOperation(() => this.authenticator.signOut(this.session));
  }

  getRow<Resource extends EditableResource>(
    resource: Resource,
    id: string,
  ): Row<Resource> {
    const rows: AccountRows = this.rows;
    return requireValue(
      findById<Row<Resource>>(rows[resource], id),
      `row with id=${id}`,
    );
  }

  addProject(title: string): Promise<Project> {
    return runOperation(() =>
      this.session.writer.createRow('projects', { homeId: 'home-1', title }),
    );
  }

  addExpense(amount: number, projectId = 'project-1'): Promise<Expense> {
    return runOperation(() =>
      this.session.writer.createRow('expenses', {
        projectId,
        amount,
        date: '2027-03-15',
      }),
    );
  }

  addReceipt(id: string, projectId = 'project-1'): Promise<Document> {
    const { fileCache, writer } = this.session;
    const localFields = { mimeType: 'image/jpeg', sizeBytes: 4096 };
    return runOperation(async () => {
      await fileCache.storeOriginal(
        { id, ...localFields },
        'file:///picker/photo.jpg',
      );
      return writer.createRow(
        'documents',
        { id, homeId: 'home-1', projectId, type: 'receipt', name: 'Receipt' },
        { localFields },
      );
    });
  }

  trackFinding(findingId: string): Promise<Project> {
    const { homeId, title } = this.getRow('findings', findingId);
    return runOperation(() =>
      this.session.writer.createRow(
        'projects',
        { id: findingId },
        {
          url: `/findings/${findingId}/project`,
          localFields: { homeId, title, findingId },
        },
      ),
    );
  }

  updateRow<Resource extends EditableResource>(
    resource: Resource,
    id: string,
    fields: UpdateBodies[Resource],
  ): Promise<void> {
    return runOperation(() =>
      this.session.writer.updateRow(
        resource,
        this.getRow(resource, id),
        fields,
      ),
    );
  }

  /** Does what saving the row's form does. */
  reviseRow<Resource extends EditableResource>(
    resource: Resource,
    id: string,
    fields: UpdateBodies[Resource],
  ): Promise<void> {
    return runOperation(() =>
      this.session.writer.reviseRow(
        resource,
        this.getRow(resource, id),
        fields,
      ),
    );
  }

  deleteRow(resource: EditableResource, id: string): Promise<void> {
    return runOperation(() =>
      this.session.writer.deleteRow(resource, this.getRow(resource, id)),
    );
  }

  discardRejectedEdit(): Promise<void> {
    return runOperation(() =>
      this.session.writer.discardEdit(this.rejectedEdit),
    );
  }
}

export async function launchHeadlessApp(
  device: FakeDevice,
): Promise<HeadlessApp> {
  const app = new HeadlessApp(device);
  await app.restartProcess();
  return app;
}

/** Starts signed in, with `rows` fetched from a new server. */
export function startHeadlessApp(
  rows?: Partial<AccountRows>,
): Promise<HeadlessApp> {
  return launchHeadlessApp(createSignedInDevice(createServer(rows)));
}
