import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Capture, CaptureOptions } from './capture';
import { failRequests, goOffline, goOnline, holdRequests, type PathPattern } from './network';

export interface QueryStateOptions extends CaptureOptions {
  /** The request that fills the screen. Its response must not be cached yet. */
  path: PathPattern;
  /** Navigates to the screen. For a role's first screen, use `reloadWithoutCache`. */
  open: () => Promise<unknown>;
}

export type CaptureStates = (page: Page, name: string, options: QueryStateOptions) => Promise<void>;

/** Captures NAME-loading, NAME-error, NAME and NAME-offline, and leaves the screen loaded. */
export function createCaptureStates(capture: Capture, t: TFunction): CaptureStates {
  return async (page, name, { path, open, ...loadedOptions }) => {
    const skeleton = page.getByRole('progressbar', { name: t('common.loading') }).first();
    const errorTitle = page.getByText(t('components.loadFailed')).filter({ visible: true }).first();

    // The route added last runs first, so released requests fall back to the failure.
    const restoreRequests = await failRequests(page, path);
    const releaseRequests = await holdRequests(page, path);
    await open();
    await skeleton.waitFor();
    await capture(page, `${name}-loading`);

    releaseRequests();
    await errorTitle.waitFor();
    await capture(page, `${name}-error`);

    await restoreRequests();
    await page
      .getByRole('button', { name: t('common.retry') })
      .last()
      .click();
    await errorTitle.waitFor({ state: 'hidden' });
    await skeleton.waitFor({ state: 'hidden' });
    await capture(page, name, loadedOptions);

    await goOffline(page);
    await capture(page, `${name}-offline`);
    await goOnline(page);
  };
}

export async function reloadWithoutCache(page: Page) {
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter(key => key.endsWith('queryCache'));
    cacheKeys.forEach(key => localStorage.removeItem(key));
  });
  await page.reload();
}
