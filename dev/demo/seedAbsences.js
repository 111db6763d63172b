// Parent, child, index among the child's upcoming lessons, and note.
const ABSENCES = [
  ['Lakshmi Raj', 'Kavin Raj', 0, 'Down with a fever'],
  ['Grace Lim', 'Ava Lim', 3, 'School camp'],
];

export async function seedAbsences({parents, studentIds}) {
  for (const [parentName, childName, bookingIndex, note] of ABSENCES) {
    const parent = parents[parentName];
    const studentId = studentIds[childName];
    const {items} = await parent.get(`/family/bookings?studentId=${studentId}`);
    const {sessionId, startsAt} = items[bookingIndex];
    await parent.post(`/students/${studentId}/sessions/${sessionId}/report-absence`, {
      startsAt,
      note,
    });
  }
}
