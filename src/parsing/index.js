export { PARSER_FORMATS } from './formats';
export { MAX_REPORT_LENGTH } from './normaliseText';
export { parseReport } from './parseReport';
