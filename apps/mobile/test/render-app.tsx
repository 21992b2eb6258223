import path from "node:path";

import { renderRouter } from "expo-router/testing-library";

import { ServicesContext, type Services } from "../src/services";

/** Renders the real routes on `services`. Installs Jest's fake timers, as `renderRouter` does. */
export function renderApp(services: Services, initialUrl = "/") {
  return renderRouter(path.join(__dirname, "../src/app"), {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}
