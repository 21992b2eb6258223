import type { Browser, BrowserContext, Page } from "@playwright/test";

import type { DevServer } from "../../scripts/server-process";

/** Sends the app's API requests, which are all those to another origin, to `server`. */
export async function connectToServer(context: BrowserContext, server: DevServer, appUrl: string) {
  await context.route(
    (url) => url.origin !== new URL(appUrl).origin && url.protocol === "http:",
    (route) => {
      const { pathname, search } = new URL(route.request().url());
      return route.continue({ url: `${server.url}${pathname}${search}` });
    },
  );
}

/** Opens a page with its own storage, which stands for another phone. */
export async function openProfile(
  browser: Browser,
  server: DevServer,
  appUrl: string,
): Promise<Page> {
  const context = await browser.newContext();
  await connectToServer(context, server, appUrl);
  return context.newPage();
}
