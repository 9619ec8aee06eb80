import type { FileStorage } from '@gatepost/controller/ports/file-storage';

/** A storage medium in memory. An append takes constant time. */
export function createMemoryStorage(): FileStorage {
  const chunksByFileName = new Map<string, Uint8Array[]>();

  function getChunks(fileName: string): Uint8Array[] {
    const chunks = chunksByFileName.get(fileName);
    if (!chunks) throw new Error(`file "${fileName}" does not exist`);
    return chunks;
  }

  return {
    readFile(fileName) {
      const chunks = chunksByFileName.get(fileName);
      return chunks ? new Uint8Array(Buffer.concat(chunks)) : null;
    },
    replaceFile(fileName, content) {
      chunksByFileName.set(fileName, [content]);
    },
    renameFile(fileName, newFileName) {
      chunksByFileName.set(newFileName, getChunks(fileName));
      chunksByFileName.delete(fileName);
    },
    appendToFile(fileName, content) {
      getChunks(fileName).push(content);
    },
  };
}
