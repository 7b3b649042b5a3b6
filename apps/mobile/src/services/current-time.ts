import type { Clock } from '../platform/service-adapters';

export function getCurrentTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
