import { I18n } from 'i18n-js';

import { translations } from './translations';

/**
 * @typedef {object} Translator
 * @property {'en'|'es'} language
 * @property {string} languageTag
 * @property {(key: string, params?: object) => string} t `params.count` selects the plural form.
 * @property {(error: {code?: string}) => string} describeError The sentence for an error's code.
 * @property {(value: number) => string} formatNumber
 * @property {(timestamp: number) => string} formatDateTime "yesterday, 6:12 PM" or "Jan 4, 2027".
 */

function isSameDay(a, b) {
  return a.toDateString() === b.toDateString();
}

/** @returns {Translator} */
export function createTranslator({ language, languageTag, clock }) {
  const i18n = new I18n(translations, { locale: language });
  const numberFormat = new Intl.NumberFormat(languageTag);
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  // i18n-js prints `count` without grouping, so strings that can reach thousands use `%{number}`.
  function t(key, params = {}) {
    const number = params.count === undefined ? undefined : numberFormat.format(params.count);
    return i18n.t(key, { number, ...params });
  }

  // Hermes has no Intl.RelativeTimeFormat.
  function formatDateTime(timestamp) {
    const date = new Date(timestamp);
    const today = new Date(clock.getTime());
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (isSameDay(date, today)) return t('time.today', { time: timeFormat.format(date) });
    if (isSameDay(date, yesterday)) return t('time.yesterday', { time: timeFormat.format(date) });
    return dateFormat.format(date);
  }

  return {
    language,
    languageTag,
    t,
    describeError: (error) =>
      t(`errors.${error.code}`, { ...error.params, defaultValue: t('errors.UNKNOWN') }),
    formatNumber: (value) => numberFormat.format(value),
    formatDateTime,
  };
}
