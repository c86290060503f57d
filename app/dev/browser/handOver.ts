import type { Documents, ShareOutcome, Sharing } from '../../src/platform/services';

/** Long enough for a download to have started. */
const RELEASE_MS = 60_000;

const isError = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}

/** Null when the browser has no share sheet for this, or the tap that asked is too long ago. */
async function offerSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!navigator.canShare?.(data)) return null;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (isError(error, 'AbortError')) return 'dismissed';
    if (isError(error, 'NotAllowedError')) return null;
    throw error;
  }
}

export const sharing: Sharing = {
  async capture(view, size) {
    const { domToPng } = await import('modern-screenshot');
    // Under react-native-web, a view's ref is its element.
    const element = view as unknown as HTMLElement;
    // Its width may be a fraction, which `offsetWidth` would round.
    const { width, height } = getComputedStyle(element);
    const transform = `scale(${size.width / parseFloat(width)})`;

    return domToPng(element, {
      ...size,
      style: { width, height, transform, transformOrigin: 'top left' },
      font: false,
      // With no placeholder, a picture that cannot be fetched fails the capture.
      fetch: { placeholderImage: '' },
    });
  },

  async shareImage({ uri, fileName, title }) {
    const file = new File([await (await fetch(uri)).blob()], fileName, { type: 'image/png' });
    const outcome = await offerSheet({ files: [file], title });
    if (outcome) return outcome;

    download(file);
    return 'downloaded';
  },

  async shareLink(link) {
    const outcome = await offerSheet(link);
    if (outcome) return outcome;

    await navigator.clipboard.writeText(link.url);
    return 'copied';
  },
};

export const documents: Documents = {
  async save(fileName, text, type) {
    download(new File([text], fileName, { type }));
    return true;
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { bytes: file.size, text: () => file.text() } : null);
      };
      input.click();
    }),
};
