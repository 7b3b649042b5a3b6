import type { Locale } from '../locale';
import { capitalizeFirstLetter } from '../text';

/** The phrases that weather records use in `conditions`, comma-separated, with their Spanish. */
export const SPANISH_BY_CONDITION = {
  Clear: 'Despejado',
  'Partially cloudy': 'Parcialmente nublado',
  Overcast: 'Cubierto',
  'Sky coverage increasing': 'Nubosidad en aumento',
  'Sky coverage decreasing': 'Nubosidad en descenso',
  'Sky unchanged': 'Cielo sin cambios',
  Mist: 'Neblina',
  Fog: 'Niebla',
  'Freezing fog': 'Niebla engelante',
  'Smoke or haze': 'Humo o calima',
  'Dust storm': 'Tormenta de polvo',
  'Light drizzle': 'Llovizna débil',
  Drizzle: 'Llovizna',
  'Heavy drizzle': 'Llovizna intensa',
  'Light drizzle/rain': 'Llovizna o lluvia débil',
  'Heavy drizzle/rain': 'Llovizna o lluvia intensa',
  'Light rain': 'Lluvia débil',
  Rain: 'Lluvia',
  'Heavy rain': 'Lluvia intensa',
  'Rain showers': 'Chubascos',
  'Precipitation in vicinity': 'Precipitación en las cercanías',
  'Light freezing drizzle/freezing rain': 'Llovizna o lluvia engelante débil',
  'Freezing drizzle/freezing rain': 'Llovizna o lluvia engelante',
  'Heavy freezing drizzle/freezing rain': 'Llovizna o lluvia engelante intensa',
  'Light freezing rain': 'Lluvia engelante débil',
  'Heavy freezing rain': 'Lluvia engelante intensa',
  'Light rain and snow': 'Aguanieve débil',
  'Heavy rain and snow': 'Aguanieve intensa',
  'Snow and rain showers': 'Chubascos de aguanieve',
  'Light snow': 'Nevada débil',
  Snow: 'Nieve',
  'Heavy snow': 'Nevada intensa',
  'Snow showers': 'Chubascos de nieve',
  'Blowing or drifting snow': 'Ventisca',
  'Diamond dust': 'Prismas de hielo',
  Ice: 'Hielo',
  Hail: 'Granizo',
  'Hail showers': 'Chubascos de granizo',
  Squalls: 'Turbonadas',
  Thunderstorm: 'Tormenta',
  'Thunderstorm without precipitation': 'Tormenta seca',
  'Lightning without thunder': 'Relámpagos sin truenos',
  'Funnel cloud/tornado': 'Tuba o tornado',
};

/** Returns a phrase of the table in lower case, and any other as the organisation wrote it. */
function translatePhrase(phrase: string, locale: Locale): string {
  const entry = Object.entries(SPANISH_BY_CONDITION).find(
    ([english]) => english.toLowerCase() === phrase.toLowerCase(),
  );
  if (!entry) return phrase;
  const [english, spanish] = entry;
  return (locale === 'es' ? spanish : english).toLowerCase();
}

export function translateConditions(conditions: string, locale: Locale): string {
  // A comma before a digit is a decimal comma.
  const phrases = conditions.split(/,(?!\d)/).map((phrase) => translatePhrase(phrase.trim(), locale));
  return capitalizeFirstLetter(phrases.join(', '));
}
