import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Holds `{ services, stores }`. */
export const AppContext = createContext(null);

export const useServices = () => useContext(AppContext).services;
export const useStores = () => useContext(AppContext).stores;

export const useActivity = (selector) => useStore(useStores().activity, selector);
export const useCases = (selector) => useStore(useStores().cases, selector);
export const useReports = (selector) => useStore(useStores().reports, selector);
export const useSeries = (selector) => useStore(useStores().series, selector);
export const useSettings = (selector) => useStore(useStores().settings, selector);
export const useStorageStatus = (selector) => useStore(useStores().storageStatus, selector);

export const useLanguage = () => useSettings((settings) => settings.language);

/** Returns the settings that explanations depend on. The object keeps its identity until one of them changes. */
export function usePreferences() {
  return useSettings(useShallow(({ language, gasUnit, chemUnit }) => ({ language, gasUnit, chemUnit })));
}
