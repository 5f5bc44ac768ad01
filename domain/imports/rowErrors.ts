import { ValidationError, type Schema } from 'yup';

import type { ImportFieldName, InvalidOutcome, RowProblem } from '../api/imports';

/** Rejects one row. The other rows of the import continue. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(problem: RowProblem) {
    super(`Invalid import row: code=${problem.code}`);
    this.name = 'RowError';
    this.problem = problem;
  }
}

export function createFieldError(field: ImportFieldName, message: string): RowError {
  return new RowError({ code: 'invalidField', field, message });
}

/** Returns the result of `processRow`, or the problem of the `RowError` that it throws. */
export function catchRowError<Result>(processRow: () => Result): Result | InvalidOutcome {
  try {
    return processRow();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { status: 'invalid', problem: error.problem };
  }
}

/** Returns the fields of `values` that a form's `schema` declares, or throws a `RowError`. */
export function validateRow<Fields>(schema: Schema<Fields>, values: object): Fields {
  try {
    return schema.validateSync(values, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path === 'posClassId' ? 'posClassName' : (error.path as ImportFieldName);
    throw createFieldError(field, error.message);
  }
}
