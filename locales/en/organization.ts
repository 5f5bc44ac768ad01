export const organizationErrors = {};
export const organizationTexts = {};
