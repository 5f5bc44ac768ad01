import { CustomerIndex } from './customerIndex';
import { catchRowError, RowError, validateRow } from './rowErrors';
import {
  createUpdateOutcome,
  listChangedFields,
  type PlannerContext,
  type RowPlan,
} from './rowPlans';
import type { CustomerImportValues, ImportFieldName, RowProblem } from '../api/imports';
import { createCustomer, createCustomerUpdate } from '../customers';
import { toBusinessDate } from '../dates';
import { contradictsPostedEntry, createOpeningEntry, type OpeningEntry } from '../openingBalances';
import { customerFieldsSchema, openingBalanceFieldsSchema } from '../schemas/catalogue';
import type { Customer } from '../types';

const NEW_CUSTOMER_VALUES = {
  code: null,
  phone: null,
  taxNumber: null,
  creditLimit: null,
  lat: null,
  lng: null,
};

export const UNKNOWN_POS_CLASS_PROBLEM: RowProblem = {
  code: 'invalidField',
  field: 'posClassName',
  message: 'importProblems.unknownPosClass',
};

export interface CustomerPlan extends RowPlan<Customer> {
  /** The opening balance to post. `document.balance` does not include it. */
  openingEntry: OpeningEntry | null;
}

interface CustomerPlannerContext extends PlannerContext<CustomerImportValues> {
  findPosClassId(name: string): string | undefined;
}

/** Matches rows to customers. Each row sees the result of the rows before it. */
export class CustomerPlanner {
  private readonly context: CustomerPlannerContext;
  private readonly index = new CustomerIndex();
  private readonly postedEntriesByCustomerId = new Map<string, OpeningEntry>();

  constructor(context: CustomerPlannerContext) {
    this.context = context;
  }

  /** Add every stored customer that a row can match before planning it. */
  addCustomer(customer: Customer, postedEntry: OpeningEntry | null | undefined): void {
    if (customer.deleted) return;
    this.index.addCustomer(customer);
    if (postedEntry) this.postedEntriesByCustomerId.set(customer.id, postedEntry);
  }

  /** Throws a `RowError` for an invalid row. */
  planRow(values: CustomerImportValues): CustomerPlan {
    const matches = this.index.findMatches({ ...this.context.defaults, ...values });
    const customer = matches.length > 1 ? this.selectIdenticalMatch(matches, values) : matches[0];
    const plan = customer ? this.planUpdate(customer, values) : this.planCreation(values);

    if (customer) this.index.removeCustomer(customer);
    this.addCustomer(plan.document, plan.openingEntry);
    return plan;
  }

  /** Among several matches, only one that the row does not change is certain. */
  private selectIdenticalMatch(matches: Customer[], values: CustomerImportValues): Customer {
    const match = matches.find(
      (customer) => catchRowError(() => this.planUpdate(customer, values)).status === 'unchanged',
    );
    if (!match) throw new RowError({ code: 'ambiguousCustomer' });
    return match;
  }

  private planCreation(rowValues: CustomerImportValues): CustomerPlan {
    const { companyId, defaults, createId } = this.context;
    const values = { ...NEW_CUSTOMER_VALUES, ...defaults, ...rowValues };
    const posClassId = this.resolvePosClassId(values);
    const fields = validateRow(customerFieldsSchema, { ...values, posClassId });
    const document = createCustomer({ ...fields, id: createId() }, companyId);
    const openingEntry = this.planOpeningEntry(document.id, values);
    return { status: 'new', changedFields: [], storedDocument: undefined, document, openingEntry };
  }

  private planUpdate(customer: Customer, values: CustomerImportValues): CustomerPlan {
    const posClassId = this.resolvePosClassId(values) ?? customer.posClassId;
    const code = values.code?.trim() || customer.code;
    const fields = validateRow(customerFieldsSchema, { ...customer, ...values, posClassId, code });
    const openingEntry = this.planOpeningEntry(customer.id, values);

    const changedFields: ImportFieldName[] = listChangedFields(customer, fields).map((name) =>
      name === 'posClassId' ? 'posClassName' : name,
    );
    if (openingEntry) changedFields.push('openingBalance');
    return {
      ...createUpdateOutcome(changedFields),
      storedDocument: customer,
      document: { ...customer, ...createCustomerUpdate(customer, fields, this.context.now) },
      openingEntry,
    };
  }

  private resolvePosClassId({ posClassName }: CustomerImportValues): string | undefined {
    if (!posClassName) return undefined;
    const posClassId = this.context.findPosClassId(posClassName);
    if (!posClassId) throw new RowError(UNKNOWN_POS_CLASS_PROBLEM);
    return posClassId;
  }

  private planOpeningEntry(customerId: string, values: CustomerImportValues): OpeningEntry | null {
    const postedEntry = this.postedEntriesByCustomerId.get(customerId);
    if (postedEntry && contradictsPostedEntry(values, postedEntry)) {
      throw new RowError({
        code: 'openingBalanceDiffers',
        customerId,
        postedAmount: postedEntry.amount,
        postedDate: postedEntry.businessDate,
      });
    }
    if (postedEntry || !values.openingBalance) return null;

    const { defaults, now } = this.context;
    const fields = validateRow(openingBalanceFieldsSchema, {
      openingBalance: values.openingBalance,
      openingDate: values.openingDate ?? defaults.openingDate,
    });
    return createOpeningEntry(fields, toBusinessDate(now));
  }
}
