export type StatementCallables = object;
