/** Returns the time that orders a case in a series: its sample time, or its creation time without one. */
export function getCaseTime(gasCase) {
  return gasCase.sampleTime ?? gasCase.createdAt;
}

export function sortByCaseTime(cases) {
  return [...cases].sort(
    (first, second) =>
      Date.parse(getCaseTime(first)) - Date.parse(getCaseTime(second)) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
