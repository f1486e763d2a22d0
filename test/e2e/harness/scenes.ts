import { basename, join } from 'node:path';
import type { TFunction } from 'i18next';
import type { Backend } from './backend';
import { createCapture, SCENE_WIDTHS, type Capture } from './capture';
import { expect, test, type Fixtures } from './fixtures';
import { createCaptureStates, type CaptureStates } from './queryStates';
import { getTranslator } from './translator';

const SCENE_TIMEOUT_MS = 360_000;
const HISTORY_TIMEOUT_MS = 240_000;

interface SceneContext extends Omit<Fixtures, 'phoneDefaults'> {
  /** Translates in the scene's language, for locators. */
  t: TFunction;
  /** Saves FEATURE-NAME-THEME-LANGUAGE.png in both themes and audits the screen. */
  capture: Capture;
  /** Captures a data screen while loading, failed, loaded and offline. */
  captureStates: CaptureStates;
}

/** Declares a scene, which runs once per language, each at its own width. */
export function defineScene(title: string, runScene: (context: SceneContext) => Promise<void>) {
  for (const language of ['en', 'zh'] as const) {
    test.describe(() => {
      const width = SCENE_WIDTHS[language];
      test.use({ phoneDefaults: { language, width, contextOptions: { deviceScaleFactor: 2 } } });

      test(`${title} @${language}`, async ({ backend, operator, openPhone }, testInfo) => {
        test.setTimeout(SCENE_TIMEOUT_MS);
        const directory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
        const feature = basename(testInfo.titlePath[0]!, '.scenes.ts');
        const t = getTranslator(language);
        const capture = createCapture(join(directory, feature), language);
        const captureStates = createCaptureStates(capture, t);
        await runScene({ backend, operator, openPhone, t, capture, captureStates });
      });
    });
  }
}

export async function waitForDemoHistory(backend: Backend) {
  await expect
    .poll(async () => (await backend.getState()).historyLoaded, { timeout: HISTORY_TIMEOUT_MS })
    .toBe(true);
}
