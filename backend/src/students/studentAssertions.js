import {createFieldError, createNotFoundError} from '../http/ApiError.js';
import {listStudentsById} from './studentsSql.js';

/**
 * Checks that ids from the request's `field` are students of the business, archived or not, and
 * returns the students.
 */
export async function assertKnownStudents(database, {business}, studentIds, field) {
  const students = await listStudentsById(database, business.id, studentIds);
  const knownIds = new Set(students.map(student => student.id));
  const unknownId = studentIds.find(id => !knownIds.has(id));
  if (unknownId) {
    throw createNotFoundError(field, unknownId);
  }
  return students;
}

export async function assertActiveStudents(database, context, studentIds, field) {
  const students = await assertKnownStudents(database, context, studentIds, field);
  const archivedStudent = students.find(student => student.archived);
  if (archivedStudent) {
    throw createFieldError('STUDENT_ARCHIVED', field, `student ${archivedStudent.id} is archived`);
  }
}
