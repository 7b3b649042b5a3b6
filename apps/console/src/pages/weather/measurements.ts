export const MEASUREMENTS = [
  { field: 'windSpeedKmh', decimalCount: 1 },
  { field: 'windGustKmh', decimalCount: 1 },
  { field: 'windDirDeg', decimalCount: 0 },
  { field: 'waveHeightM', decimalCount: 1 },
  { field: 'tempMinC', decimalCount: 1 },
  { field: 'tempMaxC', decimalCount: 1 },
] as const;
