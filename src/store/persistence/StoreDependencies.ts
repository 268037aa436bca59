import type { AppDependencies } from '../../AppDependencies';

export type StoreDependencies = Pick<
  AppDependencies,
  'createUuid' | 'keyValueStorage' | 'secretStorage'
>;
