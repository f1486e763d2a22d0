import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { createBackend, type Account, type Backend } from './backend';
import { collectPageErrors } from './pageErrors';
import { createPhoneContext, type PhoneOptions } from './phone';

interface OpenPhoneOptions extends PhoneOptions {
  /** Runs before the app loads, for example to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  /** A banner repeats text of the app at an unpredictable moment, so by default it is dismissed. */
  keepsNotifications?: boolean;
  /** A console error that the test causes, and that does not fail it. */
  expectedError?: RegExp;
}

function dismissNotifications(): void {
  const observer = new MutationObserver(() => document.querySelector('.notification')?.remove());
  observer.observe(document, { childList: true, subtree: true });
}

export interface Fixtures {
  backend: Backend;
  /** A new operator without stations. */
  operator: Account;
  /** The defaults of `openPhone`, set with `test.use`. */
  phoneDefaults: PhoneOptions;
  /** Opens the app with its own storage. A console error or page error fails the test. */
  openPhone: (options?: OpenPhoneOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  phoneDefaults: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  backend: async ({}, use) => {
    const backend = createBackend();
    await use(backend);
    await backend.disconnectPlants();
  },

  operator: async ({ backend }, use) => use(await backend.createAccount()),

  openPhone: async ({ browser, phoneDefaults }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async options => {
      const context = await createPhoneContext(browser, { ...phoneDefaults, ...options });
      contexts.push(context);
      const page = await context.newPage();
      collectPageErrors(page, errors, options?.expectedError);
      if (!options?.keepsNotifications) await page.addInitScript(dismissNotifications);
      await options?.beforeLoad?.(page);
      await page.goto('/app.html');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors and page errors').toEqual([]);
  },
});

export { expect };
