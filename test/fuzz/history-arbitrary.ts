import * as fc from 'fast-check';
import { importOperations } from './operations/import-operations.ts';
import { noteOperations } from './operations/note-operations.ts';
import { settingsOperations } from './operations/settings-operations.ts';
import { taskOperations } from './operations/task-operations.ts';
import { todayOperations } from './operations/today-operations.ts';

export const OPERATIONS = {
  ...noteOperations,
  ...taskOperations,
  ...todayOperations,
  ...settingsOperations,
  ...importOperations,
};

const CLIENT_COUNT = 3;
const FREQUENT_OPERATIONS = ['editNote', 'editNote', 'editTaskNotes', 'addLogEntry', 'toggleTask'];

const clientIndex = fc.nat(CLIENT_COUNT - 1);

const editStep = fc.record({
  type: fc.constant('edit'),
  clientIndex,
  operationName: fc.oneof(
    fc.constantFrom(...FREQUENT_OPERATIONS),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  rowIndex: fc.nat(5),
  lineIndex: fc.nat(9),
  lineEdit: fc.constantFrom('insert', 'extend', 'replace', 'delete'),
});

const plainSyncStep = fc.record({ type: fc.constant('sync'), clientIndex });

const receiveCommitsStep = fc.record({
  type: fc.constant('receiveCommits'),
  clientIndex,
  commitCount: fc.integer({ min: 1, max: 4 }),
});

/** A nested sync of the same client acts as a second browser tab. */
const interruptedSyncStep = fc.record({
  type: fc.constant('interruptedSync'),
  clientIndex,
  path: fc.constantFrom('/push', '/push', '/pull'),
  fault: fc.constantFrom(
    'delayResponse',
    'delayRequest',
    'dropResponse',
    'dropRequest',
    'repeatRequest',
    'restartClient',
  ),
  concurrentSteps: fc.array(fc.oneof(editStep, plainSyncStep, receiveCommitsStep), { maxLength: 4 }),
});

const serverStep = fc.record({ type: fc.constantFrom('purgeTrash', 'saveBackup', 'restoreBackup') });

const step = fc.oneof(
  { arbitrary: editStep, weight: 24 },
  { arbitrary: plainSyncStep, weight: 4 },
  { arbitrary: interruptedSyncStep, weight: 7 },
  { arbitrary: receiveCommitsStep, weight: 4 },
  { arbitrary: serverStep, weight: 2 },
);

export const historyArbitrary = fc.record({
  clockOffsetDays: fc.array(fc.constantFrom(0, 1, -1), { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT }),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});
