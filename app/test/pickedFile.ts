import type { PickedDocument } from '../src/platform/services';

export const pickedFile = (text: string): PickedDocument => ({
  bytes: text.length,
  text: async () => text,
});
