import {listUserChildren} from '../accounts/accountsSql.js';
import {createNotFoundError} from '../http/ApiError.js';
import {buildPage} from '../http/pagination.js';
import {listUpcomingBookings} from './bookingsSql.js';

async function assertOwnChild(database, {user}, studentId) {
  const children = await listUserChildren(database, user.id);
  if (!children.some(child => child.id === studentId)) {
    throw createNotFoundError('studentId', studentId);
  }
}

export async function listFamilyBookings(database, context, query) {
  if (query.studentId) {
    await assertOwnChild(database, context, query.studentId);
  }
  const bookings = await listUpcomingBookings(database, context, query);
  return buildPage(bookings, query.limit, ({startsAt, sessionId, studentId}) => [
    startsAt,
    sessionId,
    studentId,
  ]);
}
