import { createStores } from '../../../src/store';
import STORAGE_VERSION_1 from '../../fixtures/storageVersion1.json';
import {
  createMeasurements,
  createStorageEntries,
  createStoredCase,
  TRIPLE_DISORDER_GAS,
} from '../../support/gases';
import { createHydratedStores, createTestServices, readStoredState } from '../../support/testServices';

const NEW_CASE = {
  label: 'New',
  sampleTime: null,
  fio2: null,
  sample: null,
  source: 'type',
  values: createMeasurements({ pH: 7.3 }),
};

const createServicesWithCases = (cases) => createTestServices(createStorageEntries({ cases }));
const listLabels = ({ cases }) => cases.map((gasCase) => gasCase.label);
const listBackups = ({ storage }) =>
  [...storage.entries].filter(([key]) => key.includes('backup')).map(([, text]) => text);

async function saveNewCase(stores, fields) {
  stores.cases.getState().createCase({ ...NEW_CASE, ...fields });
  await stores.synchroniseAll();
}

test.each(Object.entries(STORAGE_VERSION_1))('format version 1 of %s opens whole', async (key, stored) => {
  const stores = await createHydratedStores(createTestServices({ [key]: JSON.stringify(stored) }));
  expect(stores[key].getState()).toMatchObject(stored.state);
});

test('loading writes nothing', async () => {
  const services = createServicesWithCases([createStoredCase(1)]);
  await (await createHydratedStores(services)).synchroniseAll();
  expect(services.storage.save).not.toHaveBeenCalled();
});

test('a case created before loading ends is added to the stored ones', async () => {
  const services = createServicesWithCases([createStoredCase(1)]);
  await saveNewCase(createStores(services));
  expect(listLabels(readStoredState(services, 'cases'))).toEqual(['Case 1', 'New']);
});

describe.each([
  '{"version":1,"state":{"cas',
  '',
  'null',
  '{"version":1,"state":{"cases":7}}',
  '{"version":99,"state":{"cases":[]}}',
])('with %j stored', (corruptText) => {
  test('the app starts empty and reports it', async () => {
    const stores = await createHydratedStores(createTestServices({ cases: corruptText }));
    expect([stores.cases.getState().cases, stores.storageStatus.getState().hasCorruptData]).toEqual([
      [],
      true,
    ]);
  });

  test('the text is kept in one backup across restarts', async () => {
    const services = createTestServices({ cases: corruptText });
    await createHydratedStores(services);
    await saveNewCase(await createHydratedStores(services));
    expect(listBackups(services)).toEqual([corruptText]);
  });
});

test.each([
  ['null', null],
  ['a value out of range', createStoredCase(2, { pH: 9.1 })],
  ['an unknown unit', createStoredCase(2, {}, { values: createMeasurements({ Na: 140 }, { Na: 'kPa' }) })],
  ['an impossible date', createStoredCase(2, undefined, { createdAt: '2026-13-45T00:00:00.000Z' })],
])('a record that is %s does not take the others with it', async (_description, invalidRecord) => {
  const stores = await createHydratedStores(
    createServicesWithCases([createStoredCase(1), invalidRecord, createStoredCase(3)]),
  );
  expect(listLabels(stores.cases.getState())).toEqual(['Case 1', 'Case 3']);
});

test('an invalid setting takes its default and leaves the others', async () => {
  const stores = await createHydratedStores(
    createTestServices(createStorageEntries({ settings: { language: 'nb', gasUnit: 'bar' } })),
  );
  expect(stores.settings.getState()).toMatchObject({ language: 'nb', gasUnit: 'kPa' });
});

test('corrupt text stays in place while its backup cannot be written', async () => {
  const services = createTestServices({ cases: '{' });
  services.storage.save.mockImplementation(async (key, text) => {
    if (key.includes('backup')) throw new Error('quota exceeded');
    services.storage.entries.set(key, text);
  });
  await saveNewCase(await createHydratedStores(services));
  expect(services.storage.entries.get('cases')).toBe('{');
});

describe('when reading fails', () => {
  let services;
  let stores;

  beforeEach(async () => {
    services = createServicesWithCases([createStoredCase(1)]);
    services.storage.load.mockRejectedValue(new Error('I/O error'));
    stores = await createHydratedStores(services);
  });

  test('the failure is reported', () => {
    expect(stores.storageStatus.getState().failures.cases).toBe('read');
  });

  test('nothing is written', async () => {
    await saveNewCase(stores);
    expect(services.storage.save).not.toHaveBeenCalled();
  });

  test('a later successful read keeps both the old and the new case', async () => {
    await saveNewCase(stores);
    services.storage.load.mockImplementation(async (key) => services.storage.entries.get(key) ?? null);
    await stores.synchroniseAll();
    expect(listLabels(readStoredState(services, 'cases'))).toEqual(['Case 1', 'New']);
  });
});

test('a case deleted in one tab is not restored by another', async () => {
  const services = createServicesWithCases([createStoredCase(1)]);
  const [firstTab, secondTab] = [await createHydratedStores(services), await createHydratedStores(services)];
  firstTab.cases.getState().deleteCase('case-1');
  await firstTab.synchroniseAll();
  await saveNewCase(secondTab);
  expect(listLabels(readStoredState(services, 'cases'))).toEqual(['New']);
});

test('case 1,501 is refused', async () => {
  const stores = await createHydratedStores(
    createServicesWithCases(Array.from({ length: 1500 }, (_, index) => createStoredCase(index))),
  );
  expect(stores.cases.getState().createCase(NEW_CASE)).toBeNull();
});

test('1,500 full cases fit in the 2 MiB that Android reads per key', async () => {
  const services = createTestServices();
  const fields = {
    label: 'x'.repeat(40),
    values: createMeasurements(TRIPLE_DISORDER_GAS),
    seriesId: services.device.createId(),
    sampleTime: '2026-03-05T08:00:00.000Z',
    sample: 'capillary',
    fio2: 0.21,
  };
  await saveNewCase(await createHydratedStores(services), fields);
  expect(JSON.stringify(readStoredState(services, 'cases').cases).length * 1500).toBeLessThan(2 ** 21);
});

describe('clearing all data', () => {
  test('leaves nothing stored, even with a write pending', async () => {
    const services = createServicesWithCases([null]);
    const stores = await createHydratedStores(services);
    stores.cases.getState().createCase(NEW_CASE);
    await stores.clearAllData();
    await stores.synchroniseAll();
    expect([...services.storage.entries]).toEqual([]);
  });

  test('clears the cached files', async () => {
    const services = createTestServices();
    await (await createHydratedStores(services)).clearAllData();
    expect(services.cache.clearAll).toHaveBeenCalled();
  });

  test('renews the install id', async () => {
    const stores = await createHydratedStores(createTestServices());
    const { installId } = stores.settings.getState();
    await stores.clearAllData();
    expect(stores.settings.getState().installId).not.toBe(installId);
  });
});

test('the install id is the same after a restart', async () => {
  const services = createTestServices({});
  const firstRun = await createHydratedStores(services);
  firstRun.settings.getState().acceptDisclaimer();
  await firstRun.synchroniseAll();
  expect((await createHydratedStores(services)).settings.getState().installId).toBe(
    firstRun.settings.getState().installId,
  );
});
