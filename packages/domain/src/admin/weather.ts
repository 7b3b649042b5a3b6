import * as v from 'valibot';
import { createMessage } from '../validation/messages';
import { createDecimalSchema, createTextSchema, DateSchema } from '../validation/primitives';

function createMeasurementSchema(min: number, max: number): v.GenericSchema<number | null | undefined, number | null> {
  return v.nullish(v.pipe(v.number(createMessage('number')), createDecimalSchema(min, max)), null);
}

/** One day's weather. A value that is left out becomes null. */
export const WeatherRecordSchema = v.pipe(
  v.object({
    date: DateSchema,
    tempMaxC: createMeasurementSchema(-90, 60),
    tempMinC: createMeasurementSchema(-90, 60),
    windSpeedKmh: createMeasurementSchema(0, 500),
    windGustKmh: createMeasurementSchema(0, 500),
    windDirDeg: createMeasurementSchema(0, 360),
    waveHeightM: createMeasurementSchema(0, 40),
    conditions: v.nullish(createTextSchema(1, 200), null),
  }),
  v.forward(
    v.check(
      ({ tempMinC, tempMaxC }) => tempMinC === null || tempMaxC === null || tempMinC <= tempMaxC,
      createMessage('minAboveMax'),
    ),
    ['tempMinC'],
  ),
);
