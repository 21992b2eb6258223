import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files, TextFile } from "../files";

const UNIFORM_TYPE_BY_MIME_TYPE: Record<TextFile["mimeType"], string> = {
  "text/plain": "public.plain-text",
  "text/csv": "public.comma-separated-values-text",
  "application/xml": "public.xml",
};

/** Characters that end a path segment or a URI path, or that common file systems refuse. */
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%\n\r\t]/g;

export const deviceFiles: Files = {
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_BY_MIME_TYPE[mimeType] });
  },

  async pickTextFile() {
    // No type filter: formats such as .dek and .cod have no registered MIME type.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
