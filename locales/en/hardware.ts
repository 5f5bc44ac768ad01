export const hardwareTexts = {};
