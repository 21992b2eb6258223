export { NotFoundScreen } from "./not-found-screen";
export { OverlayContext, RootLayout } from "./root-layout";
export { TabsLayout } from "./tabs-layout";
