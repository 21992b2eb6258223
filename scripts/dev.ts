import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";

import { prepareDevCatalog } from "./dev-catalog";
import { DEV_APP_DIRECTORY, DEV_CATALOG_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { runScript } from "./run-script";

const httpAddress = process.env.HTTP_ADDRESS || ":8080";
const serverPort = httpAddress.slice(httpAddress.lastIndexOf(":") + 1);
const appPort = process.env.APP_PORT || "8081";

/** Starts a command in its own process group, so that one signal also ends its children. */
function startProcess(command: string[], directory: string, variables: object): ChildProcess {
  const [executable = "", ...commandArguments] = command;
  return spawn(executable, commandArguments, {
    cwd: directory,
    env: { ...process.env, ...variables },
    stdio: ["ignore", "inherit", "inherit"],
    detached: true,
  });
}

function stopProcess({ pid, exitCode, signalCode }: ChildProcess): void {
  if (pid !== undefined && exitCode === null && signalCode === null) {
    process.kill(-pid, "SIGINT");
  }
}

function startServer(): ChildProcess {
  const server = startProcess(["go", "-C", "server", "run", "./dev"], ROOT_DIRECTORY, {
    HTTP_ADDRESS: httpAddress,
    CATALOG_DIRECTORY: DEV_CATALOG_DIRECTORY,
  });
  server.on("error", (error) => {
    console.error(`The server needs Go on the PATH (${error.message}). The app runs offline.`);
  });
  return server;
}

function startApp(): ChildProcess {
  const command = ["npx", "expo", "start", "--dev-client", "--scheme", "cardloft"];
  return startProcess([...command, "--port", appPort], DEV_APP_DIRECTORY, {
    EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
    // The development build needs neither an Expo account nor Expo's servers.
    EXPO_OFFLINE: "1",
  });
}

function printAddresses(): void {
  console.log(`
  Server   http://localhost:${serverPort}
  App      http://localhost:${appPort} (browser preview; use a phone-sized window)
  Phone    open the Cardloft development build on this network and choose this computer,
           or enter http://<this computer's address>:${appPort}. See "On a phone" in README.md.

  Ctrl-C stops both.
`);
}

runScript(async () => {
  await prepareDevCatalog(process.env.CATALOG_SOURCE || undefined);
  const server = startServer();
  const app = startApp();
  printAddresses();

  let isStopping = false;
  const stopAll = () => {
    isStopping = true;
    [server, app].forEach(stopProcess);
  };
  server.on("exit", () => {
    if (!isStopping) {
      console.error(
        "The server has stopped; the app keeps running and works offline. " +
          "If PostgreSQL is unreachable, set DATABASE_URL to its address.",
      );
    }
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, stopAll);
  }
  await once(app, "exit");
  process.exitCode = isStopping ? 0 : 1;
  stopAll();
});
