import { randomBytes } from 'node:crypto';

export function createTestDatabaseName() {
  return `planner_test_${randomBytes(6).toString('hex')}`;
}
