// Whatever the phone would share or save becomes a download.

function downloadFile(fileName, mimeType, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
}

export const previewSharing = {
  shareText: async text => downloadFile('message.txt', 'text/plain', text),
  shareTextFile: async ({fileName, mimeType, text}) => downloadFile(fileName, mimeType, text),
  // A page cannot write a PDF, so this gives the HTML that the phone would print.
  sharePdf: async ({fileName, html}) => downloadFile(`${fileName}.html`, 'text/html', html),
};

export const previewPhotoLibrary = {
  async savePng({fileName, base64}) {
    const response = await fetch(`data:image/png;base64,${base64}`);
    downloadFile(fileName, 'image/png', await response.blob());
  },
};

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const previewFilePicker = {
  async pickFile({maxBytes}) {
    const file = await chooseFile();
    if (file?.size > maxBytes) {
      throw Object.assign(new Error(`file size ${file.size} exceeds maxBytes ${maxBytes}`), {
        code: 'FILE_TOO_LARGE',
      });
    }
    return file && {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
  },
};
