import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test as base } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
/** The default viewport comes last, so that the test continues in it. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Repeats the screenshot until two in a row are equal. */
async function saveStableScreenshot(page: Page, path: string) {
  let previousImage: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
}

async function listAccessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard scrolling is a rule for web pages, not for phones.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveStableScreenshot(
        page,
        `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`,
      );
      if (viewport === VIEWPORTS.at(-1)) {
        expect
          .soft(await listAccessibilityFaults(page), `${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
  }
}

interface CaptureFixtures {
  /** Saves the screen at each size and color scheme, and checks it with axe. */
  capture(name: string): Promise<void>;
  /** Waits until the screen has loaded, then captures it online and offline. */
  captureLoaded(name: string): Promise<void>;
  /** Captures the screen while requests to `url` are pending, then once they have failed. */
  captureRequest(
    name: string,
    url: string,
    openScreen: () => Promise<unknown>,
  ): Promise<void>;
}

export const test = base.extend<CaptureFixtures>({
  capture: ({ page }, provide) => provide(name => captureScreen(page, name)),

  captureLoaded: ({ page, phone }, provide) =>
    provide(async name => {
      await expect(
        page.getByRole('progressbar', { name: /Loading|Working/ }),
      ).toHaveCount(0);
      await captureScreen(page, name);
      await phone.setOffline(true);
      await captureScreen(page, `${name}-offline`);
      await phone.setOffline(false);
    }),

  captureRequest: ({ page }, provide) =>
    provide(async (name, url, openScreen) => {
      let failRequests = () => {};
      const failure = new Promise<void>(resolve => (failRequests = resolve));
      await page.route(url, route =>
        failure.then(() =>
          route.fulfill({ status: 500, json: { code: 'internal_error' } }),
        ),
      );
      await openScreen();
      await captureScreen(page, `${name}-loading`);

      failRequests();
      await expect(
        page.getByText(/^Lintel had a problem/).first(),
      ).toBeVisible();
      await captureScreen(page, `${name}-failed`);
      await page.unroute(url);
    }),
});
