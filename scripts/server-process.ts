import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Readable } from "node:stream";
import { promisify } from "node:util";

import { ROOT_DIRECTORY } from "./paths";

const SERVER_URL_PATTERN = /^Server: (\S+)\n/m;

export interface DevServer {
  url: string;
  processId: number;
  /** Ends the process, which drops its database. */
  stop(): Promise<void>;
}

/** Resolves to the URL that the server prints once it listens, or to undefined if it exits first. */
function readServerUrl(stdout: Readable): Promise<string | undefined> {
  return new Promise((resolve) => {
    let output = "";
    stdout.on("end", () => resolve(undefined));
    stdout.on("data", (chunk: Buffer) => {
      output += chunk.toString();
      const url = SERVER_URL_PATTERN.exec(output)?.[1];
      if (url) {
        resolve(url);
      }
    });
  });
}

/**
 * Builds and starts the Go dev server on a loopback `port`, by default a free one, with a scratch
 * database at `DATABASE_URL`. It imports the catalog in `catalogDirectory` if given.
 */
export async function startDevServer({ catalogDirectory = "", port = 0 } = {}): Promise<DevServer> {
  const directory = await mkdtemp(path.join(tmpdir(), "cardloft-server-"));
  const executablePath = path.join(directory, "server.exe");
  // `go run` would not forward SIGTERM to the server.
  await promisify(execFile)("go", ["build", "-o", executablePath, "./dev"], {
    cwd: path.join(ROOT_DIRECTORY, "server"),
  });
  const child = spawn(executablePath, ["-scratch"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      HTTP_ADDRESS: `127.0.0.1:${port}`,
      CATALOG_DIRECTORY: catalogDirectory,
      MEDIA_DIRECTORY: path.join(directory, "media"),
      LOG_LEVEL: "error",
    },
  });
  const exit = once(child, "exit");

  async function stop(): Promise<void> {
    child.kill("SIGTERM");
    await exit;
    await rm(directory, { recursive: true });
  }

  const url = await readServerUrl(child.stdout);
  if (url === undefined || child.pid === undefined) {
    await stop();
    throw new Error(`The dev server exited with code ${child.exitCode}; check DATABASE_URL`);
  }
  return { url, processId: child.pid, stop };
}
