import { parseLogLine } from '@planner/core/today/log-entry';

/** Sorts a daily log by time. A line without a time stays under the entry that it follows. */
export function sortLogEntries(bodyMarkdown: string): string {
  const content = bodyMarkdown.endsWith('\n') ? bodyMarkdown.slice(0, -1) : bodyMarkdown;
  let entryTime = '';
  const timedLines = content.split('\n').map((line) => {
    entryTime = parseLogLine(line).time ?? entryTime;
    return { line, time: entryTime };
  });
  timedLines.sort((left, right) => left.time.localeCompare(right.time));
  return timedLines.map(({ line }) => line).join('\n') + bodyMarkdown.slice(content.length);
}
