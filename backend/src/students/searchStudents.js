import {hasPermission} from '@otterlane/domain/permissions';

import {createForbiddenError} from '../http/ApiError.js';
import {buildPage} from '../http/pagination.js';
import {listStudents} from './studentsSql.js';

/** A coach who can only pick students gets their names, and cannot filter by balance. */
export async function searchStudents(database, context, query) {
  const canViewStudents = hasPermission(context.membership, 'viewStudents');
  if (!canViewStudents && query.filter !== 'ACTIVE') {
    throw createForbiddenError(`filter ${query.filter} requires viewStudents`);
  }
  const students = await listStudents(database, context, query);
  const page = buildPage(students, query.limit, student => [student.sortName, student.id]);
  return canViewStudents ? page : {...page, items: page.items.map(({id, name}) => ({id, name}))};
}
