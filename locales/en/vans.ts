export const vanTexts = {};
