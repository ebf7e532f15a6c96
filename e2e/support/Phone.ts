import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;
type UploadedFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Operates the app as its user does: by role, label and visible text. */
export class Phone {
  constructor(readonly page: Page) {}

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.getButton(name).first().click();
    }
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  selectOption(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  goBack() {
    return this.page
      .getByRole('link', { name: /back$/i })
      .or(this.getButton(/back$/i))
      .click();
  }

  async fillFields(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
  }

  async chooseFile(buttonName: Name, file: UploadedFile) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (await chooser).setFiles(file);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.page.goto('/');
    await this.fillFields({ Email: email, Password: password });
    await this.pressButtons('Sign in');
    await expect(this.getButton('Account')).toBeVisible();
  }

  async waitForHome() {
    await expect(this.getText('Total invested')).toBeVisible();
  }

  async openProject(title: Name) {
    await this.openTab('Ledger');
    await this.pressButtons(new RegExp(title));
  }

  async openAddScreen(
    choice: 'Import report' | 'Enter project' | 'Explore idea',
  ) {
    await this.openTab('Add');
    await this.pressButtons(new RegExp(`^${choice}`));
  }

  async importPdf(file: UploadedFile) {
    await this.openAddScreen('Import report');
    await this.chooseFile(/^Choose a PDF/, file);
    await this.pressButtons('Import');
  }

  async addExpense(amount: string) {
    await this.pressButtons('Add expense');
    await this.fillFields({ Amount: amount });
    await this.pressButtons('Save');
    await expect(this.getButton('Add expense')).toBeVisible();
  }

  async sendMessage(text: string) {
    await this.fillFields({ Message: text });
    await this.pressButtons('Send');
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  denyPermission(name: 'camera' | 'photos') {
    return this.page.addInitScript(
      `localStorage.setItem('preview.permission.${name}', 'denied')`,
    );
  }

  /** An installed app has its own code even without a network. */
  async restartApp() {
    await this.page.context().route(
      url => !url.pathname.startsWith('/api/'),
      async route => route.fulfill({ response: await route.fetch() }),
    );
    await this.page.reload();
  }
}
