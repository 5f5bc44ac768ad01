/** An amount of money in hundredths of the currency unit. Always an integer. */
export type MinorUnits = number;

/** A calendar date as `YYYY-MM-DD`, in the local time of the device that recorded it. */
export type BusinessDate = string;

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** An inclusive range of business dates. */
export interface DateRange {
  startDate: BusinessDate;
  endDate: BusinessDate;
}

export interface CompanyDocument {
  id: string;
  companyId: string;
}

/** A replaced value that a handheld may still have copied into an invoice while offline. */
export interface PreviousValue<Value> {
  value: Value;
  replacedAt: EpochMs;
}
