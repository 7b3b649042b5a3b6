import type { Position } from '@field-reporting/domain/reports/qhsse-event';
import type { Adapters } from '../../platform/adapters';

/** Inside a tower a fix never comes, and the system does not give up by itself. */
export const GPS_TIMEOUT_MS = 30_000;

export type PositionFailure = 'denied' | 'unavailable';

/** Asks for permission if need be, and reads the position once. Never rejects. */
export async function readPosition({
  gps,
  clock,
}: Pick<Adapters, 'gps' | 'clock'>): Promise<Position | PositionFailure> {
  try {
    if (!(await gps.requestPermission())) return 'denied';
    return await new Promise((resolve, reject) => {
      const cancelTimer = clock.setTimer(() => resolve('unavailable'), GPS_TIMEOUT_MS);
      gps.getPosition().finally(cancelTimer).then(resolve, reject);
    });
  } catch {
    // The system rejects when location services are switched off.
    return 'unavailable';
  }
}
