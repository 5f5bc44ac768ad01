export type OrganizationErrorCode = never;
export type OrganizationCallables = object;
