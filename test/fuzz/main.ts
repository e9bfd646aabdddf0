import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runFuzzer } from './run-fuzzer.ts';

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '2000' },
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
  },
});
const runCount = Number(values.runs);
const seed = Number(values.seed);
if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(seed)) {
  throw new Error(`--runs and --seed must be integers, received ${values.runs} and ${values.seed}`);
}

console.log(`Running ${runCount} histories with seed ${seed}`);
await runFuzzer({ runCount, seed });
console.log('All histories passed');
