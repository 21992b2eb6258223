import * as Sentry from "@sentry/react-native";

import { filterCrashEvent } from "./crash-event-filter";
import { createDeviceCrashReporter } from "./crash-reporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe("createDeviceCrashReporter", () => {
  it.each([undefined, ""])("never calls Sentry when dsn is %j", (dsn) => {
    createDeviceCrashReporter(dsn).reportUnhandledError(new Error());
    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it("starts Sentry with the filter and without breadcrumbs", () => {
    createDeviceCrashReporter("https://key@sentry.invalid/1");
    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ beforeSend: filterCrashEvent, maxBreadcrumbs: 0 }),
    );
  });
});
