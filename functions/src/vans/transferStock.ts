import { isEqual } from 'es-toolkit';

import { AppError } from '@/domain/errors';
import { getMovementId, moveStock } from '@/domain/posting/vanPosting';
import { stockTransferSchema } from '@/domain/schemas/officePosting';
import { toStockLines } from '@/domain/stock';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument } from '../common/documents';
import { postOfficeChange } from '../posting/postOfficeChange';

export const transferStock = defineCallable<'transferStock'>({
  roles: OFFICE_ROLES,
  schema: stockTransferSchema,
  async handleRequest({ id, delegateId, kind, ...request }, { user, companyId }) {
    const { role } = await loadCompanyDocument(firestore, 'users', delegateId, companyId);
    if (role !== 'delegate')
      throw new AppError('notFound', `User is not a delegate: id=${delegateId}`);

    const lines = toStockLines(request.lines, kind === 'load' ? 1 : -1);
    const movementId = getMovementId(kind, id);
    const references = {
      products: lines.map((line) => line.productId),
      stockMovements: [movementId],
    };
    await firestore.runTransaction((transaction) =>
      postOfficeChange(transaction, { companyId, delegateId }, references, (ledger) => {
        if (!ledger.company.tracksVanStock)
          throw new AppError('vanStockDisabled', `Van stock is off: companyId=${companyId}`);
        const unknownLine = lines.find(({ productId }) => !ledger.products.has(productId));
        if (unknownLine)
          throw new AppError('notFound', `Product not found: id=${unknownLine.productId}`);

        const storedMovement = ledger.stockMovements.get(movementId);
        if (!storedMovement) {
          moveStock(ledger, id, { kind, lines, at: ledger.serverTime, userName: user.name });
        } else if (
          storedMovement.delegateId !== delegateId ||
          !isEqual(storedMovement.lines, lines)
        ) {
          throw new AppError(
            'transferAlreadySaved',
            `Movement exists with other content: id=${movementId}`,
          );
        }
      }),
    );
    return null;
  },
});
