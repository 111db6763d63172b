// Each function returns a copy of a session record with its coach changed.

/** Changes one session. Any coach but the regular one is a substitute. */
export function assignCoachOnce(session, coachMembershipId) {
  const regularCoachId = session.regularCoachMembershipId ?? session.coachMembershipId;
  return {
    ...session,
    coachMembershipId,
    regularCoachMembershipId: coachMembershipId === regularCoachId ? null : regularCoachId,
  };
}

/** Makes the coach both teach the session and be its regular coach. */
export function assignRegularCoach(session, coachMembershipId) {
  return {...session, coachMembershipId, regularCoachMembershipId: null};
}

/** Changes the regular coach. A substitute who was already arranged still teaches the session. */
export function replaceRegularCoach(session, coachMembershipId) {
  const keepsSubstitute =
    session.regularCoachMembershipId !== null && session.coachMembershipId !== coachMembershipId;
  return keepsSubstitute
    ? {...session, regularCoachMembershipId: coachMembershipId}
    : assignRegularCoach(session, coachMembershipId);
}
