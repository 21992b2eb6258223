import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { pipeline, Readable } from "node:stream";
import { createGunzip } from "node:zlib";

const GZIP_SIGNATURE = "1f8b";
const XZ_SIGNATURE = "fd377a585a00";
const HEAD_BYTE_COUNT = 65_536;
/** Scryfall refuses requests without these headers. */
const REQUEST_HEADERS = { "User-Agent": "Cardloft/1.0", Accept: "*/*" };

export interface Source {
  /** File path or URL. */
  location: string;
  /** Found in a directory, so an unrecognised format is skipped instead of failing the build. */
  isDirectoryEntry: boolean;
}

export interface SourceContent {
  /** The start of the decompressed content, from which its format is chosen. */
  head: string;
  /** The whole decompressed content. */
  textChunks: AsyncIterable<string>;
  modifiedAt: Date | null;
}

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

export function getFileName(location: string): string {
  return path.basename(isUrl(location) ? new URL(location).pathname : location);
}

/** Replaces each directory in `locations` with the files below it, in name order. */
export async function listSources(
  locations: string[],
  isDirectoryEntry = false,
): Promise<Source[]> {
  const sources: Source[] = [];
  for (const location of locations) {
    if (!isUrl(location) && (await stat(location)).isDirectory()) {
      const names = (await readdir(location)).filter((name) => !name.startsWith(".")).sort();
      const entryPaths = names.map((name) => path.join(location, name));
      sources.push(...(await listSources(entryPaths, true)));
    } else {
      sources.push({ location, isDirectoryEntry });
    }
  }
  return sources;
}

async function openBytes(location: string) {
  if (!isUrl(location)) {
    return { bytes: createReadStream(location), modifiedAt: (await stat(location)).mtime };
  }
  const response = await fetch(location, { headers: REQUEST_HEADERS });
  if (!response.ok || response.body === null) {
    throw new Error(`Request failed with HTTP status ${response.status}`);
  }
  const modifiedAt = new Date(response.headers.get("Last-Modified") ?? NaN);
  return {
    bytes: Readable.from(response.body),
    modifiedAt: Number.isNaN(modifiedAt.getTime()) ? null : modifiedAt,
  };
}

/** Reads the first bytes of `input`, and returns them with a stream that still has all bytes. */
async function peekBytes(input: Readable): Promise<{ head: Buffer; bytes: Readable }> {
  const iterator: AsyncIterableIterator<Uint8Array> = input[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTE_COUNT) {
    const { done, value } = await iterator.next();
    if (done) {
      break;
    }
    head = Buffer.concat([head, value]);
  }
  async function* iterateChunks() {
    yield head;
    yield* iterator;
  }
  return { head, bytes: Readable.from(iterateChunks(), { objectMode: false }) };
}

async function* decodeText(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of bytes) {
    yield decoder.decode(chunk, { stream: true });
  }
}

/** Opens a plain or gzip source. Reading `textChunks` throws when the transfer or gzip data ends early. */
export async function openSource(location: string): Promise<SourceContent> {
  const { bytes, modifiedAt } = await openBytes(location);
  let content = await peekBytes(bytes);
  const signature = content.head.toString("hex", 0, XZ_SIGNATURE.length / 2);
  if (signature === XZ_SIGNATURE) {
    throw new Error("xz is not supported; convert the file with: xz -dc FILE | gzip > FILE.gz");
  }
  if (signature.startsWith(GZIP_SIGNATURE)) {
    // `pipeline` destroys the gunzip stream with any error, which its reader then receives.
    content = await peekBytes(pipeline(content.bytes, createGunzip(), () => {}));
  }
  const head = new TextDecoder().decode(content.head);
  return { head, textChunks: decodeText(content.bytes), modifiedAt };
}
