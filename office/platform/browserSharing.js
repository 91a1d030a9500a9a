async function downloadFile({ fileName, mimeType, text }) {
  const objectUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
  URL.revokeObjectURL(objectUrl);
}

/** Most desktop browsers have no share sheet, so both functions download a file. */
export const browserSharing = {
  shareText: (text) => downloadFile({ fileName: 'windrow.txt', mimeType: 'text/plain', text }),
  shareFile: downloadFile,
};
