import {execFileSync} from 'node:child_process';

function runPoppler(command, commandArguments, pdfBuffer) {
  try {
    return execFileSync(command, commandArguments, {input: pdfBuffer});
  } catch (error) {
    if (error.code === 'ENOENT') {
      throw new Error(`${command} is not on PATH: install poppler-utils`, {cause: error});
    }
    throw error;
  }
}

/** Returns the text of each page, with every run of white space as one space. */
export function readPdfPages(pdfBuffer) {
  const text = runPoppler('pdftotext', ['-layout', '-', '-'], pdfBuffer).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map(pageText => pageText.replace(/\s+/g, ' ').trim());
}

/** Returns a page as a PNG of 150 dots per inch. */
export function rasterizePdfPage(pdfBuffer, pageNumber = 1) {
  return runPoppler('pdftoppm', ['-png', '-singlefile', '-f', String(pageNumber), '-'], pdfBuffer);
}
