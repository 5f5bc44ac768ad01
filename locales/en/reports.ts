export const reportErrors = {};
export const reportTexts = {};
