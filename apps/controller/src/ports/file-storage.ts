/**
 * Named files that survive a power cut. Every method is synchronous, so no
 * other request can run between a check, its write and the relay. A failed
 * write throws.
 */
export interface FileStorage {
  /** Returns null when the file does not exist. */
  readFile(fileName: string): Uint8Array | null;
  /** Durable and atomic: a power cut leaves the old or the new content. */
  replaceFile(fileName: string, content: Uint8Array): void;
  /** Replaces any file named `newFileName`. */
  renameFile(fileName: string, newFileName: string): void;
  /**
   * Appends to an existing file. With `isDurable`, this and all earlier appends
   * are on the medium when it returns. Until then a power cut may lose or
   * corrupt any part of them.
   */
  appendToFile(
    fileName: string,
    content: Uint8Array,
    options: { isDurable: boolean }
  ): void;
}
