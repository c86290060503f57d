import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import type { Documents } from '../platform/services';
import { outgoingPath, readText, removePath, writeText } from './disk';

function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

export const documents: Documents = {
  async save(fileName, text, mimeType) {
    const path = await outgoingPath(fileName);

    try {
      await writeText(path, text);
      const [saved] = await saveDocuments({
        sourceUris: [`file://${path}`],
        fileName,
        mimeType,
        copy: true,
      }).catch(noneIfCancelled);

      // Android reports a failed copy in the result, and rejects nothing.
      if (saved?.error) throw new Error(saved.error);
      return saved !== undefined;
    } finally {
      await removePath(path);
    }
  },

  async pick() {
    // Every type is offered: mail and chat apps often store JSON under another one.
    const [file] = await pick().catch(noneIfCancelled);
    return file ? { bytes: file.size ?? 0, text: () => readText(file.uri) } : null;
  },
};
