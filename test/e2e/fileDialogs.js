const { readFile } = require('node:fs/promises');

/** Runs `openPicker`, and answers the browser's file dialog with `contents`. */
async function chooseFile(page, openPicker, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  const buffer = Buffer.from(contents);
  await chooser.setFiles({ name: 'picked', mimeType: 'application/octet-stream', buffer });
}

/** Runs `startSharing`, and resolves to the bytes that the preview's sharing sheet downloads. */
async function receiveFile(page, startSharing) {
  const [download] = await Promise.all([page.waitForEvent('download'), startSharing()]);
  return readFile(await download.path());
}

module.exports = { chooseFile, receiveFile };
