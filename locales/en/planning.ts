export const planningErrors = {};
export const planningTexts = {};
