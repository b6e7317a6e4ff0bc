export { MAX_CASE_COUNT } from './cases';
export { createStores } from './createStores';
export { groupCases, sortByLastEdit } from './groupCases';
export { SERIES_SIZE } from './series';
