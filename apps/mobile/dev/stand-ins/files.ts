import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "../../src/services/files";

/** Shares a file by downloading it. */
export const browserFiles: Files = {
  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickTextFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
