import * as v from 'valibot';

/** A null value is one that the source did not give. It is never shown as 0. */
const WeatherDaySchema = v.object({
  date: v.string(),
  tempMaxC: v.nullable(v.number()),
  tempMinC: v.nullable(v.number()),
  windSpeedKmh: v.nullable(v.number()),
  windGustKmh: v.nullable(v.number()),
  windDirDeg: v.nullable(v.number()),
  waveHeightM: v.nullable(v.number()),
  conditions: v.nullable(v.string()),
});
export type WeatherDay = v.InferOutput<typeof WeatherDaySchema>;

export const WeatherSchema = v.object({
  fetchedAt: v.string(),
  issuedAt: v.nullable(v.string()),
  stale: v.boolean(),
  days: v.array(WeatherDaySchema),
});
export type Weather = v.InferOutput<typeof WeatherSchema>;
