import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';
import { readSampleReport } from './samples';
import { API_URL } from './servers';

export function createEmail() {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** A new user, whose data a test prepares and inspects through the API. */
export class Account {
  readonly email = createEmail();
  readonly password = randomUUID();
  private accessToken = '';

  constructor(private readonly request: APIRequestContext) {}

  async signUp() {
    const { email, password } = this;
    this.accessToken = (
      await this.post('/auth/signup', { email, password })
    ).accessToken;
  }

  get(url: string) {
    return this.sendRequest(url, { method: 'GET' });
  }

  post(url: string, data: object) {
    return this.sendRequest(url, { method: 'POST', data });
  }

  patch(url: string, data: object) {
    return this.sendRequest(url, { method: 'PATCH', data });
  }

  uploadDocument(multipart: object) {
    return this.sendRequest('/documents', { method: 'POST', multipart });
  }

  async importReport(
    homeId: string,
    file = readSampleReport(),
    inspectionDate = '2026-06-01',
  ) {
    const document = await this.uploadDocument({
      homeId,
      type: 'inspection',
      file,
    });
    const report = await this.post('/reports', {
      homeId,
      documentId: document.id,
      inspectionDate,
    });
    await expect
      .poll(() => this.get(`/reports/${report.id}`), { timeout: 60_000 })
      .toMatchObject({ state: 'ready' });
  }

  private async sendRequest(url: string, options: object) {
    const response = await this.request.fetch(API_URL + url, {
      ...options,
      // The server may close an idle connection just as a request reuses it.
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        Connection: 'close',
      },
      failOnStatusCode: true,
    });
    return response.json();
  }
}
