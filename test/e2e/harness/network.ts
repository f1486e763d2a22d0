import type { Page } from '@playwright/test';

/** Matches API requests by path, without the query string: '/stations' or /daily-generation$/. */
export type PathPattern = string | RegExp;

async function interceptRequests(
  page: Page,
  path: PathPattern,
  handler: Parameters<Page['route']>[1],
) {
  const matchesUrl = ({ pathname }: URL) => {
    const apiPath = pathname.replace(/^\/api/, '');
    return typeof path === 'string' ? apiPath === path : path.test(apiPath);
  };
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

/** Holds matching requests, for a loading state. Returns a function that releases them. */
export async function holdRequests(page: Page, path: PathPattern) {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await interceptRequests(page, path, route => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers matching requests with 503, for an error state. Returns a function that undoes it. */
export const failRequests = (page: Page, path: PathPattern) =>
  interceptRequests(page, path, route =>
    route.fulfill({ status: 503, body: 'Service Unavailable' }),
  );

export const goOffline = (page: Page) => page.context().setOffline(true);

export const goOnline = (page: Page) => page.context().setOffline(false);
