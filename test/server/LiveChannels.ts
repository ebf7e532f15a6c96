import type { SyncedResource } from '../../src/shared/api/queryKeys';
import type { Report } from '../../src/shared/api/types';
import type { ConnectionHandlers } from '../../src/shared/services';
import { simulateLatency } from '../clock';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

interface Connection extends ConnectionHandlers {
  path: string;
  /** Undefined when the access token is not valid. */
  userId: string | undefined;
}

/** The WebSocket and the event streams. */
export class LiveChannels {
  availability: 'available' | 'refusing' | 'unresponsive' = 'available';
  private readonly connections = new Set<Connection>();

  listOpenPaths(): string[] {
    return [...this.connections].map(connection => connection.path);
  }

  /** Returns `close`. */
  openConnection(connection: Connection): () => void {
    this.connections.add(connection);
    void simulateLatency().then(() => this.answerHandshake(connection));
    return () => this.connections.delete(connection);
  }

  publishChange(userId: string, resources: SyncedResource[], clientId: string | null): void {
    this.sendMessage(userId, '/events', { type: 'changed', resources, clientId });
  }

  publishReport(userId: string, report: Report): void {
    this.sendMessage(userId, `/reports/${report.id}/events`, report);
  }

  closeConnections(code?: number): void {
    for (const connection of [...this.connections]) {
      this.closeConnection(connection, code);
    }
  }

  private answerHandshake(connection: Connection): void {
    if (!this.connections.has(connection) || this.availability === 'unresponsive') {
      return;
    }
    if (this.availability === 'refusing') {
      this.closeConnection(connection);
    } else if (connection.userId === undefined) {
      this.closeConnection(connection, UNAUTHORIZED_CLOSE_CODE);
    } else if (connection.path === '/events') {
      connection.onMessage(JSON.stringify({ type: 'ready' }));
    }
  }

  private closeConnection(connection: Connection, code?: number): void {
    this.connections.delete(connection);
    connection.onClose(code);
  }

  private sendMessage(userId: string, path: string, message: object): void {
    for (const connection of this.connections) {
      if (connection.userId === userId && connection.path === path) {
        connection.onMessage(JSON.stringify(message));
      }
    }
  }
}
