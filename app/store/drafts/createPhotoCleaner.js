import { listRecordFileRefs } from './listRecordFileRefs';
import { removePhotoFile } from './removePhotoFile';

/**
 * Removes the photo files that no record and no draft refers to. Create it at launch.
 *
 * A capture and a restore write a file before anything refers to it, so a new unreferenced file is
 * not yet an orphan. A pass therefore considers only the files that existed at launch and those
 * that a record referred to in the previous pass. Any other orphan waits for the next launch.
 */
export function createPhotoCleaner({ reader, draftStore, photoStore, logger }) {
  let candidateFileRefs = photoStore.listFileRefs();

  async function removeOrphanedFiles() {
    // Without the drafts, their photos would look like orphans.
    if (!(await draftStore.open())) return;
    await draftStore.removeOrphanedDrafts();

    const recordFileRefs = listRecordFileRefs(reader);
    const draftFileRefs = draftStore.listFileRefs();
    const orphanedFileRefs = candidateFileRefs.filter(
      (fileRef) => !recordFileRefs.has(fileRef) && !draftFileRefs.includes(fileRef),
    );
    candidateFileRefs = Array.from(recordFileRefs);

    // All removals start in the same tick as the check, so no commit can come between them.
    await Promise.all(
      orphanedFileRefs.map((fileRef) => removePhotoFile({ photoStore, logger }, fileRef)),
    );
  }

  return { removeOrphanedFiles };
}
