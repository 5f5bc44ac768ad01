import type { Company, CustomerDocumentContent } from '@/domain/types';
import { t } from '@/lib/i18n';

export interface Party {
  name: string;
  details: string[];
}

export interface PrintableLine {
  name: string;
  quantity: string;
  unitPrice: string;
  amount: string;
}

export interface PrintableFigure {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A document as formatted text. Every output renders this model, so their figures cannot differ. */
export interface PrintableDocument {
  title: string;
  number: string;
  date: string;
  /** Marks a document that no longer applies, such as a void invoice. */
  stamp: string | null;
  seller: Party;
  /** What the buyer is called on this document, such as "Customer". */
  buyerLabel: string;
  buyer: Party;
  lines: PrintableLine[];
  figures: PrintableFigure[];
  footer: string | null;
}

export function describeParties(
  company: Company,
  content: Pick<CustomerDocumentContent, 'customerName' | 'customerAddress' | 'customerTaxNumber'>,
): Pick<PrintableDocument, 'seller' | 'buyerLabel' | 'buyer'> {
  return {
    seller: describeSeller(company),
    buyerLabel: t('documents.customer'),
    buyer: createParty(content.customerName, [content.customerAddress], content.customerTaxNumber),
  };
}

export function describeSeller(company: Company): Party {
  return createParty(company.name, [company.address, company.phone], company.taxNumber);
}

function createParty(
  name: string,
  contactDetails: (string | null)[],
  taxNumber: string | null,
): Party {
  const details = [...contactDetails, taxNumber && t('documents.taxNumber', { taxNumber })];
  return { name, details: details.flatMap((detail) => detail || []) };
}
