import type { PickedDocument } from '../src/services';

export const pickedFile = (text: string): PickedDocument => ({
  bytes: text.length,
  text: async () => text,
});
