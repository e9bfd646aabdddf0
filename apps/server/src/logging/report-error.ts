/** `source` names the route, job or service that failed. It never contains user content. */
export type ReportError = (error: unknown, source: string) => void;
