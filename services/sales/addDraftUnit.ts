import { LIMITS } from '@/domain/limits';
import { addQuantities } from '@/domain/money';
import type { Product } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import { setDraftQuantity, type DraftTarget } from './drafts';

/** Adds one unit of `product` to the draft, up to `LIMITS.quantity`, and returns the line's quantity. */
export async function addDraftUnit(
  workspace: DelegateWorkspace,
  target: DraftTarget,
  product: Product,
): Promise<number> {
  const draft = workspace.delegate.drafts.findDraft(target.draftId);
  const line = draft?.lines.find(({ productId }) => productId === product.id);
  const qty = Math.min(addQuantities(line?.qty ?? 0, 1), LIMITS.quantity);
  await setDraftQuantity(workspace, target, product, qty);
  return qty;
}
