/** Never rejects: a file that cannot be removed now is an orphan, which the next launch removes. */
export function removePhotoFile({ photoStore, logger }, fileRef) {
  return photoStore
    .removePhoto(fileRef)
    .catch((error) => logger.warn(`Removing photo ${fileRef} failed`, error));
}
