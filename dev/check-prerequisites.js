// Plain JavaScript, with no static import of TypeScript, so that an old Node reaches the message.
const MIN_NODE_VERSION = 24;

async function findProblem() {
  if (Number.parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
    return `Node ${MIN_NODE_VERSION} or newer is required, and this is ${process.version}. Install it from https://nodejs.org or with "nvm install", then run "npm ci" again.`;
  }
  const { getDevDatabaseUrl } = await import('./server/dev-data.ts');
  const { findDatabaseProblem } = await import('./server/find-database-problem.ts');
  return findDatabaseProblem(getDevDatabaseUrl());
}

const problem = await findProblem();
if (problem !== null) {
  console.error(problem);
  process.exit(1);
}
