export const TEST_LOGINS = {
  owner: 'owner@otterlane.test',
  coach: 'coach@otterlane.test',
  parent: 'parent@otterlane.test',
};
