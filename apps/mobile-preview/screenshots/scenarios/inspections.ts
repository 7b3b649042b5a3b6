export const inspectionScenarios = {};
