import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

export const SAMPLE_REPORT_PATH = path.resolve(
  'test-results/sample-report.pdf',
);

export function createPdfFile(buffer: Buffer) {
  return { name: 'Home inspection.pdf', mimeType: 'application/pdf', buffer };
}

export function readSampleReport() {
  return createPdfFile(readFileSync(SAMPLE_REPORT_PATH));
}

async function renderHtml(
  page: Page,
  html: string,
  render: (sheet: Page) => Promise<Buffer>,
) {
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 1275, height: 1650 });
  await sheet.setContent(
    `<body style="font: 28px sans-serif; margin: 120px">${html}</body>`,
  );
  const buffer = await render(sheet);
  await sheet.close();
  return buffer;
}

export async function renderPhoto(
  page: Page,
  html: string,
  name = 'IMG_0001.jpg',
) {
  const buffer = await renderHtml(page, html, sheet =>
    sheet.screenshot({ type: 'jpeg' }),
  );
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function renderPdf(page: Page, html: string) {
  return createPdfFile(await renderHtml(page, html, sheet => sheet.pdf()));
}
