export const CLOUD_OPTIONS = [];

export function createPreviewCloudStore() {
  return {};
}
