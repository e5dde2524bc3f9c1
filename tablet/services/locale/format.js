import { fromKg } from '@gym-station/core/units';

/** Numbers, loads and dates as the language of `t` writes them. */
export function createFormat(t, weightUnit) {
  const languageTag = t('format.languageTag');

  // Making a formatter costs a hundred times what using one does, and the live screen uses many.
  const numberFormats = {};
  function digits(value, fewest, most) {
    numberFormats[`${fewest}-${most}`] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fewest,
      maximumFractionDigits: most,
      useGrouping: false,
    });
    return numberFormats[`${fewest}-${most}`].format(value);
  }

  const number = (value, decimals = 0) => digits(value, decimals, decimals);
  const loadAmount = (kg, mostDecimals = 2) => digits(fromKg(kg, weightUnit), 0, mostDecimals);
  const dateWith = (options) => (time) => new Date(time).toLocaleString(languageTag, options);

  return {
    languageTag,
    weightUnit,
    number,
    loadAmount,
    load: (kg, mostDecimals) => `${loadAmount(kg, mostDecimals)} ${weightUnit}`,
    spokenLoad: (kg) =>
      t(`format.spoken.${weightUnit}`, { count: fromKg(kg, weightUnit), amount: loadAmount(kg) }),
    loadProblem: ({ problem, min, max }) =>
      t(`format.loadProblem.${problem}`, { min, max, unit: weightUnit }),
    cm: (cm, decimals = 1) => `${number(cm, decimals)} cm`,
    date: dateWith({ day: 'numeric', month: 'short' }),
    dateAndTime: dateWith({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
    minutes(durationMs) {
      const seconds = Math.round(durationMs / 1000);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
}
