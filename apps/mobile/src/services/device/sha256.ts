import { CryptoDigestAlgorithm, digest } from "expo-crypto";

/** Returns the SHA-256 digest of `bytes` in lowercase hexadecimal. */
export async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
