export * from './appContext';
export * from './cases';
export * from './palette';
export * from './useAppStateChange';
export * from './useHasRail';
export * from './useOpenAnalysis';
export * from './useReportReader';
export * from './useSuggestedLabel';
