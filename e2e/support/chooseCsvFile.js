/** Answers the import screen's file picker with `content`, which is text or a Buffer. */
export async function chooseCsvFile(app, content) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(/^Choose (CSV file|file again)$/),
  ]);
  await fileChooser.setFiles({
    name: 'students.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
