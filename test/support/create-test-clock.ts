export function createTestClock(initialNow = '2027-03-08T14:00:00Z') {
  let nowMs = Date.parse(initialNow);
  return {
    getNow: () => new Date(nowMs),
    setNow(now) {
      nowMs = new Date(now).getTime();
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
