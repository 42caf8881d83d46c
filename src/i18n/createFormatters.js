import { parseCalendarDate } from '@embellie/domain/calendar';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

const DATE_STYLES = {
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayDay: { weekday: 'short', day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  full: { weekday: 'short', day: 'numeric', month: 'long' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
};

const MISSING_VALUE = '–';

/** Returns a getter of Intl formats by options. Constructing one is slow on Hermes. */
function createFormatCache(Format, locale) {
  const formats = new Map();
  return (options) => {
    const key = JSON.stringify(options);
    if (!formats.has(key)) formats.set(key, new Format(locale, options));
    return formats.get(key);
  };
}

function createQuantityFormatters(locale, t) {
  const getFormat = createFormatCache(Intl.NumberFormat, locale);

  function formatNumber(value, maximumFractionDigits = 0) {
    if (!Number.isFinite(value)) return MISSING_VALUE;
    return getFormat({ maximumFractionDigits }).format(value);
  }

  function formatLength(metres) {
    const roundedMetres = Math.round(metres / 10) * 10;
    if (roundedMetres < 1000) return `${roundedMetres} m`;
    return `${formatNumber(metres / 1000, metres < 10_000 ? 1 : 0)} km`;
  }

  function formatBytes(byteCount) {
    if (byteCount >= 1e9)
      return t('common.bytes.giga', { value: formatNumber(byteCount / 1e9, 1) });
    if (byteCount >= 1e6) return t('common.bytes.mega', { value: formatNumber(byteCount / 1e6) });
    return t('common.bytes.kilo', { value: formatNumber(byteCount / 1e3) });
  }

  return {
    formatNumber,
    formatLength,
    formatBytes,
    formatElevation: (metres) => `${formatNumber(metres)} m`,
    formatPercent: (percent) => getFormat({ style: 'percent' }).format(percent / 100),
    formatRating: (rating) =>
      getFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 }).format(rating),
    formatTemperature: (celsius) =>
      Number.isFinite(celsius) ? `${Math.round(celsius)}°` : MISSING_VALUE,
  };
}

function createTimeFormatters(locale, t) {
  const getFormat = createFormatCache(Intl.DateTimeFormat, locale);

  // Formatting in UTC keeps a cached format correct after the device changes time zone.
  function formatWallClock(localTime, options) {
    const utcTime = localTime.getTime() - localTime.getTimezoneOffset() * 60_000;
    return getFormat({ ...options, timeZone: 'UTC' }).format(utcTime);
  }

  function formatDate(date, style = 'dayMonth') {
    const text = formatWallClock(parseCalendarDate(date), DATE_STYLES[style]);
    // Intl omits the ordinal that French uses for the first day of a month.
    return locale === LOCALES.fr ? text.replace(/\b1\b/, '1er') : text;
  }

  function formatDateRange(startDate, endDate) {
    if (startDate === endDate) return formatDate(startDate);
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      return `${formatDate(startDate, 'day')}–${formatDate(endDate)}`;
    }
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatTime(instant) {
    return formatWallClock(new Date(instant), { hour: '2-digit', minute: '2-digit' });
  }

  function formatMinutes(minuteCount) {
    const roundedCount = Math.round(minuteCount);
    const hours = Math.floor(roundedCount / 60);
    const minutes = roundedCount % 60;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
  }

  function formatAge(elapsedMs) {
    const minutes = Math.floor(elapsedMs / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('common.age.now');
    if (hours < 1) return t('common.age.minutes', { count: minutes });
    if (hours < 24) return t('common.age.hours', { count: hours });
    return t('common.age.days', { count: Math.floor(hours / 24) });
  }

  return { formatDate, formatDateRange, formatTime, formatMinutes, formatAge };
}

/** Returns the number, distance and date formatters of `language`; `t` translates into it. */
export function createFormatters(language, t) {
  const locale = LOCALES[language];
  return { language, ...createQuantityFormatters(locale, t), ...createTimeFormatters(locale, t) };
}
