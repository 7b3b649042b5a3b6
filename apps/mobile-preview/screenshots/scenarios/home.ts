export const homeScenarios = {};
