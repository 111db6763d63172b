export function hasMarks(session) {
  return session.students.some(student => student.outcome !== null);
}
