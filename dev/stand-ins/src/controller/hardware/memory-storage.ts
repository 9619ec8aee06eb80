import type { FileStorage } from '@gatepost/controller/ports/file-storage';

/** A storage medium in memory. An append takes constant time. */
export function createMemoryStorage(): FileStorage {
  const chunksByFileName = new Map<string, Uint8Array[]>();

  return {
    readFile(fileName) {
      const chunks = chunksByFileName.get(fileName);
      return chunks ? new Uint8Array(Buffer.concat(chunks)) : null;
    },
    replaceFile(fileName, content) {
      chunksByFileName.set(fileName, [content]);
    },
    appendToFile(fileName, content) {
      const chunks = chunksByFileName.get(fileName);
      if (!chunks) throw new Error(`file "${fileName}" does not exist`);
      chunks.push(content);
    },
  };
}
