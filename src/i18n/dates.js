import { format } from 'date-fns/format';
import { nb } from 'date-fns/locale/nb';

export function formatDateTime(isoString, language) {
  return language === 'nb'
    ? format(isoString, "d. MMM yyyy 'kl.' HH:mm", { locale: nb })
    : format(isoString, 'd MMM yyyy, HH:mm');
}
