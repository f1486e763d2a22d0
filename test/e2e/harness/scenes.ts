import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { test, type Fixtures } from './fixtures';
import { getTranslator } from './translator';

const THEMES = ['dark', 'light'] as const;
const TRANSITION_MS = 400;

interface SceneContext extends Omit<Fixtures, 'phoneDefaults'> {
  /** Translates in the scene's language, for locators. */
  t: TFunction;
  /** Saves FEATURE-NAME-THEME-LANGUAGE.png in both themes. */
  capture: (page: Page, name: string) => Promise<void>;
}

/** Declares a scene, which runs once per language. */
export function defineScene(title: string, runScene: (context: SceneContext) => Promise<void>) {
  for (const language of ['en', 'zh'] as const) {
    test.describe(() => {
      test.use({ phoneDefaults: { language, contextOptions: { deviceScaleFactor: 2 } } });

      test(`${title} @${language}`, async ({ backend, operator, openPhone }, testInfo) => {
        const directory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
        const feature = basename(testInfo.titlePath[0]!, '.scenes.ts');
        const t = getTranslator(language);

        async function capture(page: Page, name: string) {
          for (const theme of THEMES) {
            await page.emulateMedia({ colorScheme: theme });
            await page.waitForTimeout(TRANSITION_MS);
            await page.screenshot({
              path: join(directory, `${feature}-${name}-${theme}-${language}.png`),
            });
          }
        }

        await runScene({ backend, operator, openPhone, t, capture });
      });
    });
  }
}
