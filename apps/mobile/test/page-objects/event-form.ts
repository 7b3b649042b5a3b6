import { chooseOption, pressButton, typeText } from './controls';

/** From Home, opens the event form and fills in every required field. */
export async function fillInNearMiss(description = 'A spanner fell from the nacelle.') {
  await pressButton('Report an event');
  await chooseOption('Near miss');
  await pressButton('Location');
  await chooseOption('T1');
  await chooseOption('2 Minor');
  await typeText('Description', description);
  await chooseOption('No');
}

/** Starts and ends on Home. */
export async function reportNearMiss(description) {
  await fillInNearMiss(description);
  await pressButton('Submit');
  await pressButton('Done');
}
