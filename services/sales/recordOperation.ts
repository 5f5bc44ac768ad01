import { toBusinessDate } from '@/domain/dates';
import { getNextDocumentNumber, type NumberSeries } from '@/domain/documentNumbers';
import { AppError } from '@/domain/errors';
import { isValidOperation } from '@/domain/schemas/operations';
import type { BusinessDate, OperationBody } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';

export interface OperationContext {
  businessDate: BusinessDate;
  getNextNumber(series: NumberSeries): string;
}

/**
 * Queues the operation that `createBody` describes, and resolves once it is stored. `createBody`
 * sees every earlier operation in the projection, and returns `null` when its action is a repeat.
 */
export function recordOperation(
  { dependencies, delegate }: DelegateWorkspace,
  createBody: (context: OperationContext) => OperationBody | null,
): Promise<void> {
  return delegate.queue.appendOperation((counters) => {
    const createdAt = dependencies.getTime();
    const businessDate = toBusinessDate(createdAt);
    const body = createBody({
      businessDate,
      getNextNumber: (series) =>
        getNextDocumentNumber(delegate.queue.installation, counters, series, businessDate),
    });
    if (!body) return null;

    const operation = { id: dependencies.createId(), businessDate, createdAt, ...body };
    if (!isValidOperation(operation))
      throw new AppError('invalidInput', `Operation fails its schema: type=${body.type}`);
    return operation;
  });
}
