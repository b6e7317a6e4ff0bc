import { groupCases } from '../../../src/store';
import {
  createStorageEntries,
  createStoredCase,
  createStoredSeries,
  HIGH_GAP_GAS,
} from '../../support/gases';
import { createHydratedStores, createTestServices } from '../../support/testServices';

const listIds = (records) => records.map((record) => record.id);

async function createSeriesOf(caseCount) {
  const { cases, series } = createStoredSeries(Array(caseCount).fill(HIGH_GAP_GAS));
  const stores = await createHydratedStores(
    createTestServices(createStorageEntries({ series, cases: [...cases, createStoredCase(99)] })),
  );
  return {
    ...stores.series.getState(),
    stores,
    getGroups: () => groupCases(stores.cases.getState().cases, stores.series.getState().series),
  };
}

test('editing a sample time reorders the series', async () => {
  const { stores, getGroups } = await createSeriesOf(3);
  stores.cases.getState().updateCases(['case-3'], { sampleTime: '2026-03-04T08:00:00.000Z' });
  expect(listIds(getGroups().series[0].cases)).toEqual(['case-3', 'case-1', 'case-2']);
});

test.each([
  [19, 20],
  [20, 20],
])('adding a gas to a series of %d gives %d', async (caseCount, expected) => {
  const { addToSeries, getGroups } = await createSeriesOf(caseCount);
  addToSeries('series-1', 'case-99');
  expect(getGroups().series[0].cases).toHaveLength(expected);
});

test('a removed gas is kept', async () => {
  const { removeFromSeries, getGroups } = await createSeriesOf(3);
  removeFromSeries('series-1', 'case-2');
  expect(listIds(getGroups().singleCases)).toEqual(['case-2', 'case-99']);
});

test('a series ends when one gas is left', async () => {
  const { removeFromSeries, stores } = await createSeriesOf(2);
  removeFromSeries('series-1', 'case-2');
  expect(stores.series.getState().series).toEqual([]);
});

test('deleting a series keeps its gases', async () => {
  const { deleteSeries, getGroups } = await createSeriesOf(2);
  deleteSeries('series-1');
  expect(listIds(getGroups().singleCases)).toEqual(['case-1', 'case-2', 'case-99']);
});

test('a case whose series record is missing is a single case', () => {
  const { cases } = createStoredSeries([HIGH_GAP_GAS, HIGH_GAP_GAS]);
  expect(listIds(groupCases(cases, []).singleCases)).toEqual(['case-1', 'case-2']);
});
