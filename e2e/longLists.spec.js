import {createStudent} from '../backend/test/support/fixtures.js';
import {expect, test} from './support/test.js';

test('a list of 300 students has fewer than 100 rows mounted at its end', async ({app, school}) => {
  const names = Array.from({length: 300}, (unused, index) => `Student ${101 + index}`);
  await Promise.all(names.map(name => createStudent(school, {name})));
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.getText('Student 101').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    expect(await app.getText('Student 400').count()).toBe(1);
  }).toPass({intervals: [100]});

  await expect.poll(() => app.getText(/^Student \d+$/).count()).toBeLessThan(100);
});
