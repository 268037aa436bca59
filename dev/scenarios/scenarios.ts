export const SCENARIO_NAMES = ['demo', 'empty'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];
