import { KMH_PER_WIND_UNIT } from '@field-reporting/domain/weather/wind';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../state/contexts';
import { useObservable } from '../../state/use-observable';

const MISSING_VALUE = '–';

interface WeatherFormatter {
  windUnitSymbol: string;
  formatWind: (speedKmh: number | null) => string;
  formatNumber: (value: number | null, fractionDigits: number) => string;
}

export function useWeatherFormatter(): WeatherFormatter {
  const { t } = useTranslation();
  const locale = useLocale();
  const { windUnit } = useObservable(useServices().preferences);

  function formatNumber(value: number | null, fractionDigits: number): string {
    if (value === null) return MISSING_VALUE;
    // Adding 0 turns the -0 that rounding can give into 0.
    return (Number(value.toFixed(fractionDigits)) + 0).toLocaleString(locale, {
      minimumFractionDigits: fractionDigits,
    });
  }

  return {
    windUnitSymbol: t(`home.windUnitSymbols.${windUnit}`),
    formatWind: (speedKmh) =>
      formatNumber(speedKmh === null ? null : speedKmh / KMH_PER_WIND_UNIT[windUnit], windUnit === 'mps' ? 1 : 0),
    formatNumber,
  };
}
