/** Opens the browser's file dialog. Resolves to the selected files, or to none if the user cancels. */
function selectFiles({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept, multiple });
    function resolveSelection() {
      input.remove();
      resolve([...input.files]);
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    // Safari fires no event on an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export const browserPhotoPicker = {
  async pickPhotos() {
    const files = await selectFiles({ accept: 'image/jpeg,image/png,image/webp', multiple: true });
    return files.map((file) => URL.createObjectURL(file));
  },
  getPendingPhotos: async () => [],
};

export async function pickBrowserDocument(extensions) {
  const [file] = await selectFiles({ accept: extensions.map((extension) => `.${extension}`).join(), multiple: false });
  return file ? { fileName: file.name, byteCount: file.size, uploadPart: file } : null;
}
