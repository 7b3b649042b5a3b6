export const attachmentScenarios = {};
