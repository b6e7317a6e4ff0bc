import { SETTINGS_FIELD_SCHEMAS } from '../privacy';
import { createFieldLayout } from './persistence/layouts';
import { createPersistedStore } from './persistence/persistedStore';

const NORWEGIAN_LANGUAGE_CODES = ['nb', 'nn', 'no'];

function createDefaultSettings({ device }) {
  return {
    language: NORWEGIAN_LANGUAGE_CODES.includes(device.getLanguageCode()) ? 'nb' : 'en',
    gasUnit: 'kPa',
    chemUnit: 'mmol/L',
    disclaimerAcceptedAt: null,
    sourceDisplay: 'short',
    appearance: 'system',
    isActivityShared: true,
    installId: device.createId(),
  };
}

/** Whether the app may contact the collector without an explicit user action. */
export function allowsBackgroundRequests({ disclaimerAcceptedAt, isActivityShared }) {
  return disclaimerAcceptedAt !== null && isActivityShared;
}

export function createSettingsStore(dependencies) {
  return createPersistedStore(
    {
      key: 'settings',
      layout: createFieldLayout(SETTINGS_FIELD_SCHEMAS, () => createDefaultSettings(dependencies.services)),
      createActions: (set) => ({
        updateSettings: (changes) => set(changes),
        acceptDisclaimer: () => set({ disclaimerAcceptedAt: new Date().toISOString() }),
      }),
    },
    dependencies,
  );
}
