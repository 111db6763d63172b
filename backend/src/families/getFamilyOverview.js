import {addHours} from '@otterlane/domain/dates';

import {listNextBookings} from './bookingsSql.js';
import {listChildBalances} from './childrenSql.js';
import {listScheduleChanges} from './scheduleChangesSql.js';

const RECENT_CHANGE_HOURS = 7 * 24;

// More than one, so that a phone that stays offline past a lesson still shows the one after it.
const NEXT_BOOKING_COUNT = 4;

export async function getFamilyOverview(database, context) {
  const [children, nextBookings, changes] = await Promise.all([
    listChildBalances(database, context),
    listNextBookings(database, context, NEXT_BOOKING_COUNT),
    listScheduleChanges(database, context, addHours(context.now, -RECENT_CHANGE_HOURS)),
  ]);
  return {
    children: children.map(child => ({
      ...child,
      nextBookings: nextBookings.filter(booking => booking.studentId === child.id),
    })),
    changes,
  };
}
