import { createError } from '../../app/utils/errors/createError';

const SLOW_READ_DELAY_MS = 150;

export const FILE_OPTIONS = [
  { name: 'fileSpeed', label: 'Reading files', values: ['fast', 'slow'] },
];

function showFileInput() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A FileExchange over the browser's file input. A written file's URI is `<object URL>#<name>`. */
export function createPreviewFileExchange({ settings }) {
  async function readRange(file, offset, length) {
    if (settings.get('fileSpeed') === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
    }
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  }

  return {
    async pickFile() {
      const file = await showFileInput();
      if (!file) return null;
      return {
        byteCount: file.size,
        readBytes: (offset, length) => readRange(file, offset, length),
        release() {},
      };
    },
    async writeFile(name, writeContents) {
      if (settings.get('disk') === 'full')
        throw createError('FILE_WRITE_FAILED', 'The disk is full');
      const chunks = [];
      await writeContents((bytes) => chunks.push(bytes));
      return `${URL.createObjectURL(new Blob(chunks))}#${name}`;
    },
  };
}
