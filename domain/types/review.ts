import type { BusinessDate, CompanyDocument, EpochMs, MinorUnits } from './common';

export type RejectionCode =
  | 'malformed'
  | 'miscalculated'
  | 'unknownRecord'
  | 'productInactive'
  | 'priceMismatch'
  | 'discountMismatch'
  | 'posClassMismatch'
  | 'taxRateMismatch'
  | 'voidNotSameDay'
  | 'invoiceHasReturns'
  | 'invoiceVoid'
  | 'returnExceedsSale'
  | 'tourNotInProgress';

export interface RejectionReason {
  code: RejectionCode;
  /** The product that caused the rejection, if one did. */
  productName: string | null;
}

export type ReviewDecision = 'accepted' | 'dismissed' | 'acknowledged';

/** An office user's decision: who made it, when and why. */
export interface Resolution<Decision = ReviewDecision> {
  decision: Decision;
  userId: string;
  userName: string;
  note: string | null;
  at: EpochMs;
}

/** The record that a review item is about. Fields that do not apply to it are `null`. */
export interface ReviewSubject {
  invoiceId: string | null;
  tourId: string | null;
  customerId: string | null;
  customerName: string | null;
  documentNumber: string | null;
  amount: MinorUnits | null;
}

export interface ReviewItem extends CompanyDocument, ReviewSubject {
  delegateId: string;
  operationId: string;
  businessDate: BusinessDate;
  /** Server time. */
  createdAt: EpochMs;
  status: 'open' | 'closed';
  /** `null` while open, and when the delegate's own retry or void closed the item. */
  resolution: Resolution | null;
}

/** An operation that the server did not apply. */
export interface Rejection extends ReviewItem {
  kind: 'invoice' | 'void' | 'payment' | 'creditNote' | 'settlement' | 'tour' | 'unreadable';
  reason: RejectionReason;
}

/** An operation that the server applied, and that a supervisor should acknowledge. */
export interface ReviewFlag extends ReviewItem {
  kind: 'implausibleDate' | 'startedAfterCancellation' | 'invoiceVoided';
}
