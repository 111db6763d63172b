/** The header of each field in a students file. The import, its template and the export share them. */
export const STUDENT_CSV_COLUMNS = {
  name: 'Name',
  birthYear: 'Birth year',
  parentEmail: 'Parent email',
  notes: 'Notes',
  lessonsLeft: 'Lessons left',
  expiresOn: 'Expires on',
};
