import { createFieldError, validateRow } from './rowErrors';
import {
  createUpdateOutcome,
  listChangedFields,
  type PlannerContext,
  type RowPlan,
} from './rowPlans';
import type { ProductImportValues } from '../api/imports';
import { createProduct, editProduct } from '../catalogue';
import { productFieldsSchema } from '../schemas/catalogue';
import { REQUIRED_MESSAGE } from '../schemas/fields';
import type { Product } from '../types';
import { normalizeUniqueValue } from '../uniqueValues';

const NEW_PRODUCT_VALUES = { barcode: null, active: true };

/** Matches rows to products by SKU. Each row sees the result of the rows before it. */
export class ProductPlanner {
  private readonly context: PlannerContext<ProductImportValues>;
  private readonly productsBySku = new Map<string, Product>();
  private readonly productIdsByBarcode = new Map<string, string>();

  constructor(context: PlannerContext<ProductImportValues>) {
    this.context = context;
  }

  /** Add every stored product that has the SKU or the barcode of a row before planning it. */
  addProduct(product: Product): void {
    const { id, sku, barcode } = product;
    this.productsBySku.set(normalizeUniqueValue(sku), product);
    if (barcode) this.productIdsByBarcode.set(normalizeUniqueValue(barcode), id);
  }

  /** Throws a `RowError` for an invalid row. */
  planRow(values: ProductImportValues): RowPlan<Product> {
    if (!values.sku) throw createFieldError('sku', REQUIRED_MESSAGE);
    const storedProduct = this.productsBySku.get(normalizeUniqueValue(values.sku));
    const plan = storedProduct ? this.planUpdate(storedProduct, values) : this.planCreation(values);
    this.assertBarcodeAvailable(plan.document);

    if (storedProduct?.barcode) {
      this.productIdsByBarcode.delete(normalizeUniqueValue(storedProduct.barcode));
    }
    this.addProduct(plan.document);
    return plan;
  }

  private planCreation(values: ProductImportValues): RowPlan<Product> {
    const { companyId, defaults, createId } = this.context;
    const fields = validateRow(productFieldsSchema, {
      ...NEW_PRODUCT_VALUES,
      ...defaults,
      ...values,
    });
    const document = createProduct({ ...fields, id: createId() }, companyId);
    return { status: 'new', changedFields: [], storedDocument: undefined, document };
  }

  private planUpdate(storedDocument: Product, values: ProductImportValues): RowPlan<Product> {
    const fields = validateRow(productFieldsSchema, { ...storedDocument, ...values });
    return {
      ...createUpdateOutcome(listChangedFields(storedDocument, fields)),
      storedDocument,
      document: editProduct(storedDocument, { ...fields, id: storedDocument.id }, this.context.now),
    };
  }

  private assertBarcodeAvailable({ id, barcode }: Product): void {
    const ownerId = barcode && this.productIdsByBarcode.get(normalizeUniqueValue(barcode));
    if (ownerId && ownerId !== id) throw createFieldError('barcode', 'errors.barcodeTaken');
  }
}
