import { pressButton } from './controls';
import { fillInNearMiss } from './event-form';

/** Starts and ends on Home. */
export async function reportNearMiss(description) {
  await fillInNearMiss(description);
  await pressButton('Submit');
  await pressButton('Done');
}
