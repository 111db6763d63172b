import {createFieldError, createNotFoundError} from '../http/ApiError.js';
import {listStudentsById} from './studentsSql.js';

/** Checks ids from the request body's `field`, and returns the students. */
export async function assertActiveStudents(database, {business}, studentIds, field) {
  const students = await listStudentsById(database, business.id, studentIds);
  const unknownId = studentIds.find(id => !students.some(student => student.id === id));
  if (unknownId) {
    throw createNotFoundError(field, unknownId);
  }
  const archivedStudent = students.find(student => student.archived);
  if (archivedStudent) {
    throw createFieldError('STUDENT_ARCHIVED', field, `student ${archivedStudent.id} is archived`);
  }
  return students;
}
