import {PAGE_MARGIN, PAGE_SIZE} from '@otterlane/domain/invoiceLayout';
import {moveFile, writeFile} from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import {prepareExportFile} from './exportFiles';

const PDF_OPTIONS = {
  ...PAGE_SIZE,
  // Android only: the base of the HTML's font URLs. On iOS the base is the app bundle.
  baseURL: 'file:///android_asset/fonts/',
  // iOS only: its defaults are a 10-point margin and beige paper without CSS backgrounds.
  padding: PAGE_MARGIN,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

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
