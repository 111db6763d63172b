import {chooseCsvFile} from '../support/chooseCsvFile.js';
import {test} from '../support/screenshotTest.js';

const VALID_CSV = `Name,Birth year,Parent email,Level,Lessons left,Expires on
Amelia Chua,2018,joanne.chua@example.com,Stage 2,4,31/3/2027
Lucas Chua,2020,joanne.chua@example.com,Stage 1,2,
Lucas Chua,2020,joanne.chua@example.com,Stage 1,2,
Nur Aisyah Binte Mohamed Abdul Rahman Al-Haj Wijayakusuma Tan,2017,,Bronze,1,2/1/2027
`;

test('import and export', async ({app, school, capture}) => {
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Import students/);
  await capture('import');
  await chooseCsvFile(app, Buffer.from('Zoë', 'latin1'));
  await capture('import-unreadable');
  await chooseCsvFile(app, `${VALID_CSV}Ryan Low,2019,ryan's mum,,4,3/31/2027\n`);
  await capture('import-errors');
  await chooseCsvFile(app, VALID_CSV);
  await capture('import-preview');
  await app.tapButton('Import 3 students');
  await capture('import-summary');
  await app.tapButton('Done');
  await app.tapButton(/^Export/);
  await capture('export');
});
