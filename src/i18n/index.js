export { formatDateTime } from './dates';
export { getI18n, LANGUAGES } from './instances';
