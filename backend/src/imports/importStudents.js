import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';

import {addPackages} from '../credits/addPackages.js';
import {insertImportedStudents, listStudentIdentities, lockImports} from './importsSql.js';
import {readStudentCsv} from './readStudentCsv.js';
import {validateStudentRecord} from './validateStudentRecord.js';

const VALIDATION_BATCH_SIZE = 500;

/** Other requests run between the batches. */
async function validateRecords(records, today) {
  const rows = [];
  for (let index = 0; index < records.length; index += VALIDATION_BATCH_SIZE) {
    const batch = records.slice(index, index + VALIDATION_BATCH_SIZE);
    rows.push(...batch.map(record => validateStudentRecord(record, today)));
    await setImmediate();
  }
  return rows;
}

function getIdentityKey({name, parentEmail}) {
  return `${parentEmail ?? ''} ${name.normalize().toLowerCase()}`;
}

/** A row is SKIPPED when an existing student or an earlier row has its name and parent email. */
function assignResults(rows, existingStudents) {
  const identityKeys = new Set(existingStudents.map(getIdentityKey));
  return rows.map(row => {
    if (row.errors.length > 0) {
      return {...row, result: 'INVALID'};
    }
    const identityKey = getIdentityKey(row);
    const result = identityKeys.has(identityKey) ? 'SKIPPED' : 'NEW';
    identityKeys.add(identityKey);
    return {...row, result};
  });
}

async function saveRows(transaction, context, rows) {
  const students = rows.map(row => ({...row, id: randomUUID()}));
  const packages = students
    .filter(student => student.lessonsLeft > 0)
    .map(({id, lessonsLeft, expiresOn}) => ({
      studentId: id,
      lessonsBought: lessonsLeft,
      expiresOn,
    }));
  await insertImportedStudents(transaction, context, students);
  await addPackages(transaction, context, packages);
}

/** A file with any error creates nothing. `dryRun` gives the same response and saves nothing. */
export async function importStudents(transaction, context, csvText, {dryRun}) {
  const {records, ignoredColumns} = readStudentCsv(csvText);
  const validatedRows = await validateRecords(records, context.today);

  await lockImports(transaction, context.business.id);
  const existingStudents = await listStudentIdentities(transaction, context.business.id);
  const rows = assignResults(validatedRows, existingStudents);
  const errors = rows.flatMap(row => row.errors);
  const newRows = errors.length > 0 ? [] : rows.filter(row => row.result === 'NEW');
  if (!dryRun) {
    await saveRows(transaction, context, newRows);
  }

  const skippedCount = rows.filter(row => row.result === 'SKIPPED').length;
  return {createdCount: newRows.length, skippedCount, errors, rows, ignoredColumns};
}
