import { runFuzzer } from './run-fuzzer.ts';

test('random histories converge and keep all text', { timeout: 300_000 }, async () => {
  await expect(runFuzzer({ runCount: 40, seed: 1 })).resolves.toBeUndefined();
});
