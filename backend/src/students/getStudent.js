import {listPackages} from '../credits/creditsSql.js';
import {listParentLinks} from './parentLinksSql.js';
import {childDetailSchema} from './studentResponses.js';
import {findStudent} from './studentsSql.js';

export async function getStudent(database, context, studentId) {
  const student = {
    ...(await findStudent(database, context, studentId)),
    packages: await listPackages(database, [studentId]),
  };
  return context.isParent
    ? childDetailSchema.parse(student)
    : {...student, parentLinks: await listParentLinks(database, studentId)};
}
