export const IMPORT_HEADER = 'Name,Birth year,Parent email,Notes,Lessons left,Expires on';

/** `content` is the file's text or bytes. */
export function importCsv(school, content, {dryRun = false} = {}) {
  return school.owner.post(`${school.path}/student-imports?dryRun=${dryRun}`, content, {
    'content-type': 'text/csv',
  });
}
