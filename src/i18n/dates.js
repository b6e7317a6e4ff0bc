import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';

const DATE_FORMATS = {
  en: { locale: enGB, dateTime: 'd MMM yyyy, HH:mm', shortDate: 'd MMM' },
  nb: { locale: nb, dateTime: "d. MMM yyyy 'kl.' HH:mm", shortDate: 'd. MMM' },
};

export function formatDateTime(isoString, language) {
  const { locale, dateTime } = DATE_FORMATS[language];
  return format(isoString, dateTime, { locale });
}

export function formatShortDate(isoString, language) {
  const { locale, shortDate } = DATE_FORMATS[language];
  return format(isoString, shortDate, { locale });
}

export function formatTime(isoString) {
  return format(isoString, 'HH:mm');
}
