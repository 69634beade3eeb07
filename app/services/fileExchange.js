import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createError } from '../utils/errors/createError';

/**
 * Files that enter and leave the app. Failures have the code FILE_READ_FAILED or FILE_WRITE_FAILED.
 *
 * @typedef {object} FileExchange
 * @property {() => Promise<PickedFile|null>} pickFile Null when the user cancels.
 * @property {(name: string, writeContents: WriteContents) => Promise<string>} writeFile Resolves to
 *   the URI of a temporary file, which lasts until the next call because the app that it is shared
 *   with may read it late. When `writeContents` rejects, the file is removed.
 *
 * @typedef {(writeBytes: (bytes: Uint8Array) => void) => Promise<void>|void} WriteContents
 *
 * @typedef {object} PickedFile
 * @property {number} byteCount Known before anything is read.
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 * @property {() => void} release Frees what reading needed. The user's file is never changed.
 */

function callFileSystem(code, operation) {
  try {
    return operation();
  } catch (cause) {
    throw createError(code, `The file system failed: ${cause.message}`, { cause });
  }
}

function createEmptyDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** Reads from a copy, because an Android document provider may supply a stream that cannot seek. */
function createPickedFile(source) {
  const copy = new File(createEmptyDirectory('incoming'), 'picked');
  let handle = null;

  return {
    byteCount: source.size,
    async readBytes(offset, length) {
      try {
        if (!handle) {
          await source.copy(copy);
          handle = copy.open(FileMode.ReadOnly);
        }
        handle.offset = offset;
        return handle.readBytes(length);
      } catch (cause) {
        throw createError('FILE_READ_FAILED', `Reading failed: ${cause.message}`, { cause });
      }
    },
    release() {
      handle?.close();
      if (copy.exists) copy.delete();
    },
  };
}

/** Offers every file, because providers disagree on the MIME types of CSV and ZIP. */
async function pickFile() {
  const { canceled, result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  return canceled ? null : callFileSystem('FILE_READ_FAILED', () => createPickedFile(result));
}

function openOutputFile(name) {
  const file = new File(createEmptyDirectory('outgoing'), name);
  file.create();
  return { file, handle: file.open(FileMode.WriteOnly) };
}

async function writeFile(name, writeContents) {
  const { file, handle } = callFileSystem('FILE_WRITE_FAILED', () => openOutputFile(name));
  try {
    await writeContents((bytes) =>
      callFileSystem('FILE_WRITE_FAILED', () => handle.writeBytes(bytes)),
    );
  } catch (error) {
    handle.close();
    file.delete();
    throw error;
  }
  handle.close();
  return file.uri;
}

/** @returns {FileExchange} */
export function createFileExchange() {
  return { pickFile, writeFile };
}
