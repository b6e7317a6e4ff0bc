export * from './analytes';
export * from './caseTime';
export * from './fio2';
export * from './hardLimits';
export * from './numbers';
export * from './rounding';
export * from './units';
