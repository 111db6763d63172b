import {readdir} from 'node:fs/promises';

import {OWNER_PERMISSIONS} from '@otterlane/domain/permissions';

import {createCoach, createFamily, createSchool, createSession} from '../support/fixtures.js';
import {deactivateCoach} from '../support/teamFixtures.js';
import {PERMISSION_ROLES} from './roles.js';

// Each file in rows/ exports ALLOWED_ROLES, and createPathParameters if its routes need more ids.
async function importRowModules() {
  const fileNames = await readdir(new URL('rows', import.meta.url));
  return Promise.all(fileNames.map(fileName => import(`./rows/${fileName}`)));
}

async function createClients(school, parent) {
  const clients = {
    anonymous: school.server.anonymous,
    owner: school.owner,
    parent,
    otherParent: (await createFamily(school)).parent,
    otherOwner: (await createSchool(school.server)).owner,
    assignedCoach: await createCoach(school),
    noPermission: await createCoach(school, {permissions: {markAttendance: false}}),
    deactivated: await createCoach(school, {permissions: OWNER_PERMISSIONS}),
  };
  for (const role of PERMISSION_ROLES) {
    clients[role] = await createCoach(school, {permissions: {markAttendance: false, [role]: true}});
  }
  await deactivateCoach(school, clients.deactivated);
  return clients;
}

/** Returns a client for each role, the roles allowed on each route, and a way to build its path. */
export async function createAccessScenario(server) {
  const school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  const clients = await createClients(school, parent);
  const coachMembershipId = clients.assignedCoach.membership.id;
  const session = await createSession(school, [student], {coachMembershipId});

  const allowedRoles = {};
  const parameters = {businessId: school.business.id, studentId: student.id, sessionId: session.id};
  for (const rowModule of await importRowModules()) {
    const records = {school, student, session, clients};
    Object.assign(allowedRoles, rowModule.ALLOWED_ROLES);
    Object.assign(parameters, await rowModule.createPathParameters?.(records));
  }

  function buildPath(url) {
    return url.replace(/:(\w+)/g, (match, name) => {
      if (!(name in parameters)) {
        throw new Error(`no createPathParameters returns ${name}`);
      }
      return parameters[name];
    });
  }

  return {clients, allowedRoles, buildPath};
}
