import path from "node:path";

import { getMockContext, renderRouter } from "expo-router/testing-library";

import { ServicesContext, type Services } from "../src/services";

const ROUTES_DIRECTORY = path.join(__dirname, "../src/app");

// Loading the routes on import keeps their compilation out of the first test's timeout.
const routeModules = getMockContext(ROUTES_DIRECTORY);
routeModules.keys().forEach((routePath) => routeModules(routePath));

/** Renders the real routes on `services`. Installs Jest's fake timers, as `renderRouter` does. */
export function renderApp(services: Services, initialUrl = "/") {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}
