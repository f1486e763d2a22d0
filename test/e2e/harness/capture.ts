import { expect, type Page } from '@playwright/test';
import type { Language } from '../../../src/i18n/i18n';
import { enableLargeText } from './largeText';
import { auditScreen } from './screenAudit';

export const SCENE_WIDTHS: Record<Language, number> = { en: 360, zh: 430 };
const TRANSITION_MS = 400;

export interface CaptureOptions {
  /** Adds a picture with the largest supported system text. */
  largeText?: boolean;
  /** Adds a picture at the other language's width. */
  otherWidth?: boolean;
  /** For a desktop page, to which the phone's audit does not apply. */
  skipsAudit?: boolean;
}

export type Capture = (page: Page, name: string, options?: CaptureOptions) => Promise<void>;

/** Pictures are saved as `pathPrefix`-NAME-VARIANT-LANGUAGE.png. */
export function createCapture(pathPrefix: string, language: Language): Capture {
  return async (page, name, options = {}) => {
    async function savePicture(variant: string) {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: `${pathPrefix}-${name}-${variant}-${language}.png`,
      });
    }

    async function saveAuditedPicture(variant: string) {
      await savePicture(variant);
      if (options.skipsAudit) return;
      expect.soft(await auditScreen(page), `defects in ${name}-${variant}`).toEqual([]);
    }

    await page.emulateMedia({ colorScheme: 'dark' });
    await savePicture('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await saveAuditedPicture('light');

    if (options.largeText) {
      const restoreText = await enableLargeText(page);
      await saveAuditedPicture('large-text');
      await restoreText();
    }
    if (options.otherWidth) {
      const viewport = page.viewportSize()!;
      const width = SCENE_WIDTHS[language === 'en' ? 'zh' : 'en'];
      await page.setViewportSize({ ...viewport, width });
      await saveAuditedPicture(String(width));
      await page.setViewportSize(viewport);
    }
  };
}
