import type { LocalTime } from '../time/local-time.ts';

export interface LogEntry {
  /** Null for a line that was typed into the log note without a time. */
  time: LocalTime | null;
  text: string;
}

const LOG_LINE_PATTERN = /^- ((?:[01]\d|2[0-3]):[0-5]\d) (.*)/;

export function formatLogLine(time: LocalTime, text: string): string {
  return `- ${time} ${text}`;
}

export function parseLogLine(line: string): LogEntry {
  const [, time = null, text = line] = LOG_LINE_PATTERN.exec(line) ?? [];
  return { time, text: text.trim() };
}

export function parseLogEntries(bodyMarkdown: string): LogEntry[] {
  return bodyMarkdown
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(parseLogLine);
}
