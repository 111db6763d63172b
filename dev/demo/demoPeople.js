// Every name here is invented.
import {TEST_LOGINS} from './testLogins.js';

export const DEMO_COACHES = [
  {name: 'Daniel Ong', email: TEST_LOGINS.coach, permissions: {viewStudents: true}},
  {
    name: 'Nurul Huda',
    email: 'nurul@otterlane.test',
    permissions: {manageSchedule: true, viewStudents: true},
  },
  {name: 'Arjun Nair', email: 'arjun@otterlane.test', permissions: {}},
];

/** A family without a `parentName` has been invited but has not signed in. */
export const DEMO_FAMILIES = [
  {parentName: 'Grace Lim', email: TEST_LOGINS.parent, children: ['Ava Lim', 'Lucas Lim']},
  {
    parentName: 'Farah Ismail',
    email: 'farah@otterlane.test',
    children: ['Aisyah Rahman', 'Irfan Rahman'],
  },
  {
    parentName: 'Priya Menon',
    email: 'priya@otterlane.test',
    children: ['Diya Menon', 'Rohan Menon'],
  },
  {parentName: 'Kelvin Koh', email: 'kelvin@otterlane.test', children: ['Ben Koh']},
  {parentName: 'Serene Ng', email: 'serene@otterlane.test', children: ['Chloe Ng', 'Jayden Ng']},
  {parentName: 'Marcus Teo', email: 'marcus@otterlane.test', children: ['Ethan Teo']},
  {parentName: 'Yuki Sato', email: 'yuki@otterlane.test', children: ['Hana Sato']},
  {parentName: 'Joanne Pereira', email: 'joanne@otterlane.test', children: ['Isla Pereira']},
  {parentName: 'Lakshmi Raj', email: 'lakshmi@otterlane.test', children: ['Kavin Raj']},
  {parentName: 'Adeline Chua', email: 'adeline@otterlane.test', children: ['Megan Chua']},
  {parentName: 'Hafiz Salleh', email: 'hafiz@otterlane.test', children: ['Nadia Hafiz']},
  {parentName: 'Rachel Goh', email: 'rachel@otterlane.test', children: ['Oliver Goh']},
  {parentName: 'Tan Hui Min', email: 'huimin@otterlane.test', children: ['Tan Wei Jie']},
  {parentName: 'Denise Wong', email: 'denise@otterlane.test', children: ['Sophie Wong']},
  {email: 'yeo.family@otterlane.test', children: ['Xavier Yeo']},
  {email: 'khan.family@otterlane.test', children: ['Zara Khan']},
];
