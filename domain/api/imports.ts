export type ImportErrorCode = never;
export type ImportCallables = object;
