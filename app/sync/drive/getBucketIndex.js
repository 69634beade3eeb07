const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65521;

/** Assigns an id to a shard or a photo pack. It is part of the file format and must not change. */
export function getBucketIndex(id, bucketCount) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % bucketCount;
}
