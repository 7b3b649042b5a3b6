import type { Position } from '@field-reporting/domain/reports/qhsse-event';
import type { Adapters } from '../../platform/adapters';
import { awaitWithTimeout } from '../concurrency/await-with-timeout';

/** Inside a tower there is no GPS signal, and the system's request has no timeout. */
export const GPS_TIMEOUT_MS = 30_000;

export type PositionFailure = 'denied' | 'unavailable';

/** Asks for permission if necessary, and reads the position once. Never rejects. */
export async function readPosition({
  gps,
  clock,
}: Pick<Adapters, 'gps' | 'clock'>): Promise<Position | PositionFailure> {
  try {
    if (!(await gps.requestPermission())) return 'denied';
    return await awaitWithTimeout(clock, GPS_TIMEOUT_MS, gps.getPosition());
  } catch {
    // The timeout passed, or location services are switched off.
    return 'unavailable';
  }
}
