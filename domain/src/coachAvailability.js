// A session here is `{id, startsAt, endsAt, location}`. One that needs a coach also has `date`,
// `endDate` and `studentIds`. A candidate is a coach as `{id, name, sessionsByDate, timeOff,
// taughtStudentIds, weekSessionCount}`, where `sessionsByDate` is a Map of what they already teach.
import {listUniqueValues} from './collections.js';
import {addMinutes} from './dates.js';

/** A shorter gap between sessions at two locations leaves too little time to travel. */
const MIN_TRAVEL_MINUTES = 30;

function isOverlapping(first, second) {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

function isSameLocation(first, second) {
  return first.location.toLowerCase() === second.location.toLowerCase();
}

function listDaySessions({sessionsByDate}, {date, endDate}) {
  const sessions = sessionsByDate.get(date) ?? [];
  return endDate === date ? sessions : [...sessions, ...(sessionsByDate.get(endDate) ?? [])];
}

function findConflict(candidate, session) {
  const {date} = session;
  if (candidate.timeOff.some(({startDate, endDate}) => startDate <= date && date <= endDate)) {
    return {type: 'TIME_OFF', date, session: null};
  }
  const overlappingSession = listDaySessions(candidate, session).find(other =>
    isOverlapping(other, session),
  );
  return overlappingSession && {type: 'COACH', date, session: overlappingSession};
}

function addTravelRange(session) {
  const startsAt = addMinutes(session.startsAt, -MIN_TRAVEL_MINUTES);
  const endsAt = addMinutes(session.endsAt, MIN_TRAVEL_MINUTES);
  return {...session, travelRange: {startsAt, endsAt}};
}

function findTravelLocation(session, daySessions) {
  if (session.location === '') {
    return undefined;
  }
  return daySessions.find(
    other => isOverlapping(other, session.travelRange) && !isSameLocation(other, session),
  )?.location;
}

function checkAvailability(candidate, sessions) {
  const checks = sessions.map(session => {
    const daySessions = listDaySessions(candidate, session);
    return {
      conflict: findConflict(candidate, session),
      travelLocation: findTravelLocation(session, daySessions),
      isAtLocation: daySessions.some(other => isSameLocation(other, session)),
      hasTaughtStudents: session.studentIds.some(id => candidate.taughtStudentIds.includes(id)),
    };
  });
  const conflicts = checks.map(check => check.conflict).filter(Boolean);
  return {
    ...candidate,
    firstConflict: conflicts[0] ?? null,
    conflictDates: listUniqueValues(conflicts.map(conflict => conflict.date)),
    travelLocation: checks.find(check => check.travelLocation)?.travelLocation ?? null,
    isAtLocation: checks.some(check => check.isAtLocation),
    hasTaughtStudents: checks.some(check => check.hasTaughtStudents),
  };
}

function compareAvailability(first, second) {
  return (
    first.conflictDates.length - second.conflictDates.length ||
    Number(first.travelLocation !== null) - Number(second.travelLocation !== null) ||
    Number(second.hasTaughtStudents) - Number(first.hasTaughtStudents) ||
    Number(second.isAtLocation) - Number(first.isAtLocation) ||
    first.weekSessionCount - second.weekSessionCount ||
    first.name.localeCompare(second.name)
  );
}

/** Returns the candidates with their availability for all of `sessions`, best match first. */
export function rankCandidates(candidates, sessions) {
  const sessionsWithTravel = sessions.map(addTravelRange);
  return candidates
    .map(candidate => checkAvailability(candidate, sessionsWithTravel))
    .sort(compareAvailability);
}

function addSession(candidate, session) {
  const sessionsByDate = new Map(candidate.sessionsByDate);
  for (const date of listUniqueValues([session.date, session.endDate])) {
    sessionsByDate.set(date, [...(sessionsByDate.get(date) ?? []), session]);
  }
  return {
    ...candidate,
    sessionsByDate,
    weekSessionCount: candidate.weekSessionCount + 1,
  };
}

function getConflictTypesByCoach(candidates, session) {
  const entries = candidates.map(candidate => [
    candidate.id,
    findConflict(candidate, session)?.type,
  ]);
  return Object.fromEntries(entries.filter(([, type]) => type));
}

/**
 * Gives each session the best free candidate as `proposedCoachId`, or null. A proposal counts as
 * that candidate's session from then on, so nobody is booked twice, and consecutive sessions at one
 * location tend to go to one coach. `conflictTypesByCoach` covers stored sessions and time off only.
 */
export function proposeSubstitutes(initialCandidates, sessions) {
  let candidates = initialCandidates;
  const proposals = [];
  for (const session of sessions) {
    const rankedCandidates = rankCandidates(candidates, [session]);
    const proposedCoachId = rankedCandidates.find(({firstConflict}) => !firstConflict)?.id ?? null;
    proposals.push({
      ...session,
      proposedCoachId,
      conflictTypesByCoach: getConflictTypesByCoach(initialCandidates, session),
    });
    candidates = candidates.map(candidate =>
      candidate.id === proposedCoachId ? addSession(candidate, session) : candidate,
    );
  }
  return proposals;
}

/**
 * Gives each result of proposeSubstitutes a `substituteId` and its `conflictType`, either of which
 * can be null. `overrides` maps a session id to the coach id, or null, that replaces its proposal.
 */
export function applySubstituteOverrides(proposals, overrides) {
  const sessions = proposals.map(proposal => ({
    ...proposal,
    substituteId: proposal.id in overrides ? overrides[proposal.id] : proposal.proposedCoachId,
  }));
  return sessions.map(session => {
    const {substituteId, conflictTypesByCoach} = session;
    const isDoubleBooked =
      substituteId !== null &&
      sessions.some(
        other =>
          other !== session && other.substituteId === substituteId && isOverlapping(other, session),
      );
    const conflictType = conflictTypesByCoach[substituteId] ?? (isDoubleBooked ? 'COACH' : null);
    return {...session, conflictType};
  });
}
