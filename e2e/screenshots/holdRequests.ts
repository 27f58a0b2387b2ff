import type { Page } from '@playwright/test';

/** Keeps the matching requests pending. The returned function fails them with a network error. */
export async function holdRequests(page: Page, method: string, urlPattern: string) {
  const { promise: failure, resolve } = Promise.withResolvers<undefined>();
  await page.route(urlPattern, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await failure;
    return route.abort();
  });

  return async function failRequests() {
    resolve(undefined);
    await page.unrouteAll({ behavior: 'wait' });
  };
}
