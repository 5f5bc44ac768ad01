import type { Phone } from '@/tests/e2e/support/phone';
import { test as baseTest, expect } from '@/tests/e2e/support/test';

const VARIANTS = [
  { colorScheme: 'dark', width: 360, height: 780, fontScale: 1.3 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
] as const;

const LAYOUT_DELAY_MS = 350;

export const LONG_NAME = 'Al-Waha International Supermarket and Wholesale Trading Co. 2';
export const ARABIC_NAME = 'بقالة النور';

/** Opens phones with the System appearance, so that a capture can switch between dark and light. */
export const test = baseTest.extend({
  openPhone: ({ openPhone }, provideFixture) =>
    provideFixture(async (hardwareId) => {
      const phone = await openPhone(hardwareId);
      await phone.page.evaluate(() =>
        localStorage.setItem(
          'vanledger/v1/device/preferences',
          '{"state":{"appearance":"system"},"version":0}',
        ),
      );
      await phone.restartApp();
      return phone;
    }),
});

/** Saves the current screen as `screenshots/<scheme>-<width>/<name>.png` in every variant. */
export async function captureScreen({ page }: Phone, name: string) {
  for (const { colorScheme, width, height, fontScale = 1 } of VARIANTS) {
    // A browser has no system font scale, so text elements are zoomed instead. Fitted amounts
    // wrap in that variant only here: on a phone they read the font scale and shrink.
    await page.addStyleTag({
      content: `[dir="auto"]:not([aria-hidden], input, textarea) { zoom: ${fontScale} }`,
    });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${colorScheme}-${width}/${name}.png`,
      style:
        '[data-testid="toastAnimatedContainer"] { display: none } * { outline: none !important }',
    });
  }
}

export async function captureAfterText(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}
