import type { Documents, ShareOutcome, Sharing } from '../../src/services';

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function share(data: ShareData): Promise<ShareOutcome> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

export const sharing: Sharing = {
  async capture(view, size) {
    const { domToBlob } = await import('modern-screenshot');
    // Under react-native-web, a view's ref is its element.
    const element = view as unknown as HTMLElement;
    const { offsetWidth: width, offsetHeight: height } = element;

    return URL.createObjectURL(
      await domToBlob(element, { width, height, scale: size.width / width, font: false }),
    );
  },

  async shareImage({ uri, fileName, title }) {
    const files = [new File([await (await fetch(uri)).blob()], fileName, { type: 'image/png' })];
    if (navigator.canShare?.({ files })) return share({ files, title });

    download(uri, fileName);
    return 'downloaded';
  },

  async shareLink(link) {
    if (navigator.canShare?.(link)) return share(link);

    await navigator.clipboard.writeText(link.url);
    return 'copied';
  },
};

export const documents: Documents = {
  async save(fileName, text) {
    download(URL.createObjectURL(new Blob([text], { type: 'application/json' })), fileName);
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
