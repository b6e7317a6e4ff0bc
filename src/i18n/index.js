export { formatDateTime, formatShortDate, formatTime } from './dates';
export { getI18n, LANGUAGES } from './instances';
