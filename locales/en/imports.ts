export const importErrors = {};
export const importTexts = {};
