export const SEARCH_OPTIONS = [];

export function createPreviewAssistant() {
  return {};
}

export function createPreviewSpeech() {
  return {};
}

export function createPreviewSystemSearch() {
  return {};
}
