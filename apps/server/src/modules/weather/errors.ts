import type { ErrorDefinition } from '../../http/api-error';

export const WEATHER_UNAVAILABLE: ErrorDefinition = {
  code: 'weather_unavailable',
  status: 503,
  en: 'Weather unavailable',
  es: 'Tiempo no disponible',
};
