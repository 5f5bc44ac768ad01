import type { ImportErrorCode } from '@/domain/api/imports';
import { AppError } from '@/domain/errors';

/** Refuses a whole file. */
export class ImportFileError extends AppError {
  /** The row at which the file became unreadable, if there is one. */
  readonly rowNumber: number | null;

  constructor(
    code: ImportErrorCode,
    message: string,
    options: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(code, message, { cause: options.cause });
    this.rowNumber = options.rowNumber ?? null;
  }
}
