import { decodeArchive, decodeHeader, encodeArchive, getHeaderEnd } from './archive';
import { retryOnFileChange } from './driveErrors';
import { createError } from '../../utils/errors/createError';

/** Holds the header of a pack of about 300 photos. */
const HEADER_PREFETCH_BYTE_COUNT = 16384;

/** Reads and rewrites photo packs: Archives of reduced JPEGs, each named by its photo's id. */
export function createPhotoPacks({ api }) {
  const indexByFileId = new Map();

  async function downloadRanges(file) {
    const downloadStart = (byteCount) =>
      api.downloadBytes(file, 0, Math.min(byteCount, file.byteCount));
    let bytes = await downloadStart(HEADER_PREFETCH_BYTE_COUNT);
    if (bytes.length > 0 && getHeaderEnd(bytes) > bytes.length) {
      bytes = await downloadStart(getHeaderEnd(bytes));
    }
    await api.assertUnchanged(file);
    return decodeHeader(bytes, file.byteCount).ranges;
  }

  async function loadRanges(file) {
    const index = indexByFileId.get(file.id);
    if (index && index.checksum === file.checksum) return index.ranges;
    const ranges = await downloadRanges(file);
    indexByFileId.set(file.id, { checksum: file.checksum, ranges });
    return ranges;
  }

  async function listPhotoIds(packId) {
    const ranges = await retryOnFileChange(async () => loadRanges(await api.getFile(packId)));
    return new Set(ranges.keys());
  }

  /** Resolves to a Map with the bytes of those `photoIds` that the pack holds. */
  function readPhotos(packId, photoIds) {
    return retryOnFileChange(async () => {
      const file = await api.getFile(packId);
      const ranges = await loadRanges(file);
      const bytesById = new Map();
      for (const photoId of photoIds.filter((id) => ranges.has(id))) {
        bytesById.set(photoId, await api.downloadBytes(file, ...ranges.get(photoId)));
      }
      // Offsets of an older pack would have selected another photo's bytes.
      if (bytesById.size > 0) await api.assertUnchanged(file);
      return bytesById;
    });
  }

  /** `editEntries(bytesById)` changes the Map in place. */
  function updatePack(packId, editEntries) {
    return retryOnFileChange(async () => {
      const file = await api.getFile(packId);
      if (!file.canEdit) throw createError('READ_ONLY', `The role on pack ${packId} is viewer`);
      const pack = decodeArchive(await api.downloadBytes(file));
      editEntries(pack.entries);
      // Old revisions would keep deleted photos for 30 days.
      await api.uploadBytes(file, encodeArchive(pack), { keepsPreviousRevision: false });
    });
  }

  async function addPhotos(packId, bytesById) {
    if (bytesById.size === 0) return;
    await updatePack(packId, (entries) => bytesById.forEach((bytes, id) => entries.set(id, bytes)));
  }

  async function removePhotos(packId, photoIds) {
    const storedIds = await listPhotoIds(packId);
    if (!photoIds.some((id) => storedIds.has(id))) return;
    await updatePack(packId, (entries) => photoIds.forEach((id) => entries.delete(id)));
  }

  async function copyPhotos(sourcePackId, targetPackId) {
    const bytes = await retryOnFileChange(async () =>
      api.downloadBytes(await api.getFile(sourcePackId)),
    );
    await addPhotos(targetPackId, decodeArchive(bytes).entries);
  }

  return { addPhotos, copyPhotos, listPhotoIds, readPhotos, removePhotos };
}
