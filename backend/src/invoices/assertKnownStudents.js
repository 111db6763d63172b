import {createNotFoundError} from '../http/ApiError.js';
import {listStudentsById} from '../students/studentsSql.js';

/** Checks that ids from the request's `field` are students of the business, archived or not. */
export async function assertKnownStudents(database, {business}, studentIds, field) {
  const students = await listStudentsById(database, business.id, studentIds);
  const knownIds = new Set(students.map(student => student.id));
  const unknownId = studentIds.find(id => !knownIds.has(id));
  if (unknownId) {
    throw createNotFoundError(field, unknownId);
  }
}
