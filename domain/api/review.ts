export interface RejectionDecision {
  rejectionId: string;
  decision: 'accepted' | 'dismissed';
  note: string;
}

export interface ReviewCallables {
  /** `isApplied` is false when the rejection had already been closed in another way. */
  resolveRejection: { request: RejectionDecision; response: { isApplied: boolean } };
  acknowledgeReviewFlag: { request: { id: string }; response: null };
}
