import { sortByCaseTime } from '../gas';
import { SERIES_SIZE } from './series';

export function sortByLastEdit(records) {
  return records
    .map((record) => ({ record, time: Date.parse(record.updatedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ record }) => record);
}

/** Returns each series with its `cases` in time order, and the cases that belong to no series. */
export function groupCases(cases, seriesRecords) {
  const membersBySeriesId = new Map(seriesRecords.map((record) => [record.id, []]));
  for (const gasCase of cases) membersBySeriesId.get(gasCase.seriesId)?.push(gasCase);
  const hasEnoughMembers = (seriesId) => membersBySeriesId.get(seriesId)?.length >= SERIES_SIZE.min;

  const series = seriesRecords
    .filter((record) => hasEnoughMembers(record.id))
    .map((record) => {
      const members = membersBySeriesId.get(record.id);
      const [{ updatedAt }] = sortByLastEdit([record, ...members]);
      return { ...record, updatedAt, cases: sortByCaseTime(members) };
    });
  return { series, singleCases: cases.filter((gasCase) => !hasEnoughMembers(gasCase.seriesId)) };
}
