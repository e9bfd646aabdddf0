const MAX_QUOTED_LENGTH = 80;

function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function describeOmittedAttachment(fileName: string): string {
  return `Attachment not imported: ${fileName}`;
}

/** `label` is what the user calls the value, such as "due date". */
export function describeUnparsedValue(label: string, text: string): string {
  return `The ${label} ${quoteValue(text)} wasn’t understood.`;
}

export function describeAmbiguousDate(label: string, text: string): string {
  return `The ${label} ${quoteValue(text)} could be day-first or month-first. Write it as year-month-day.`;
}
