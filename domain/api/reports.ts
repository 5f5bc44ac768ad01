export type ReportErrorCode = never;
export type ReportCallables = object;
