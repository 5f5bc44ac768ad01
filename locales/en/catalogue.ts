export const catalogueErrors = {};
export const catalogueTexts = {};
