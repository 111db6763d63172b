import {moveFile, writeFile} from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import {prepareExportFile} from './exportFiles';

// A4, in points. The library's defaults are US Letter and, on iOS, beige paper without backgrounds.
const PDF_OPTIONS = {width: 595, height: 842, bgColor: '#FFFFFF', shouldPrintBackgrounds: true};

async function openShareSheet(content) {
  await Share.open({...content, failOnCancel: false});
}

export const sharing = {
  async shareText(text) {
    await openShareSheet({message: text});
  },

  async shareTextFile({fileName, mimeType, text}) {
    const {path, url} = await prepareExportFile(fileName);
    await writeFile(path, text, 'utf8');
    await openShareSheet({url, type: mimeType});
  },

  async sharePdf({fileName, html}) {
    const {filePath} = await generatePDF({html, ...PDF_OPTIONS});
    // generatePDF has a fileName option, but appends random digits to it on Android.
    const {path, url} = await prepareExportFile(fileName);
    await moveFile(filePath, path);
    await openShareSheet({url, type: 'application/pdf'});
  },
};
