import { removeFloatError, roundToDecimals, roundToTenth } from '../gas';
import { hasFirmFinding } from './findings';
import { LIMITS } from './limits';
import { canAssess } from './missing';
import { METABOLIC_ALKALOSIS } from './processes';

const { bothKindsFrom, highGapFrom, highGapTo, edge } = LIMITS.deltaBands;

const BAND_EDGES = [
  { ratio: bothKindsFrom, outcomes: ['mainlyNormalGap', 'bothKinds'] },
  { ratio: highGapFrom, outcomes: ['bothKinds', 'highGapAlone'] },
  { ratio: highGapTo, outcomes: ['highGapAlone', 'alkalosis'] },
];

const EMPTY_RESULT = {
  ratio: null,
  uncorrectedRatio: null,
  nearEdge: null,
  deltaGap: null,
  uncertaintyReason: null,
  isAlreadyFound: false,
  hasNormalGapPart: false,
  findings: [],
};

function classifyRatio(ratio) {
  if (ratio < bothKindsFrom) return 'mainlyNormalGap';
  if (ratio < highGapFrom) return 'bothKinds';
  return ratio <= highGapTo ? 'highGapAlone' : 'alkalosis';
}

function computeRatio(gap, HCO3) {
  if (HCO3 >= LIMITS.baseline.HCO3) return null;
  return roundToDecimals((gap - LIMITS.anionGap.normal) / removeFloatError(LIMITS.baseline.HCO3 - HCO3), 2);
}

function findNearEdge(ratio) {
  return BAND_EDGES.find((bandEdge) => removeFloatError(Math.abs(ratio - bandEdge.ratio)) <= edge) ?? null;
}

/** Returns why an added metabolic alkalosis is only possible, or null when it is firm. */
function findUncertaintyReason(deltaGap, { pCO2 }, gapStep) {
  if (gapStep.support === 'weak') return 'weakGap';
  if (pCO2 === null) return 'pco2Absent';
  if (pCO2 > LIMITS.pCO2.max) return 'pco2High';
  return deltaGap <= LIMITS.deltaGap.threshold ? 'smallDeltaGap' : null;
}

function assessAddedAlkalosis(values, gapStep, earlierFindings) {
  const deltaGap = roundToTenth(
    gapStep.gapInUse - LIMITS.anionGap.normal - (LIMITS.baseline.HCO3 - values.HCO3),
  );
  const isAlreadyFound = hasFirmFinding(earlierFindings, METABOLIC_ALKALOSIS);
  const uncertaintyReason = isAlreadyFound ? null : findUncertaintyReason(deltaGap, values, gapStep);
  return {
    deltaGap,
    uncertaintyReason,
    isAlreadyFound,
    findings: [{ process: METABOLIC_ALKALOSIS, possible: uncertaintyReason !== null }],
  };
}

/** Step 4. `ratio` is null when HCO3 has not fallen below its baseline. */
export function assessDelta(values, gapStep, earlierFindings) {
  if (!canAssess('delta', values)) return { ...EMPTY_RESULT, outcome: 'skipped' };

  const ratio = computeRatio(gapStep.gapInUse, values.HCO3);
  const uncorrectedRatio =
    gapStep.correctedGap === null ? null : computeRatio(gapStep.measuredGap, values.HCO3);
  const result = { ...EMPTY_RESULT, ratio, uncorrectedRatio };
  if (gapStep.level !== 'high')
    return { ...result, outcome: ratio === null ? 'notApplicable' : 'gapNotHigh' };
  if (ratio === null)
    return {
      ...result,
      outcome: 'alkalosisWithoutRatio',
      ...assessAddedAlkalosis(values, gapStep, earlierFindings),
    };

  const banded = {
    ...result,
    outcome: classifyRatio(ratio),
    nearEdge: findNearEdge(ratio),
    hasNormalGapPart: ratio < highGapFrom,
  };
  return banded.outcome === 'alkalosis'
    ? { ...banded, ...assessAddedAlkalosis(values, gapStep, earlierFindings) }
    : banded;
}
