import { removeFloatError } from '../gas';
import { testResponse } from './expectedResponse';
import { LIMITS } from './limits';
import { getProcess, isAcidosis } from './processes';

function chooseLeadTest(metabolicTest, respiratoryTest, { pH }, levels) {
  if (levels.pCO2 === 'low' && levels.HCO3 === 'low' && pH < LIMITS.mixedLead.pHAcidSide) {
    return { test: metabolicTest, leadReason: 'acidSide' };
  }
  const relativeDistanceDifference = removeFloatError(
    metabolicTest.distance / metabolicTest.margin - respiratoryTest.distance / respiratoryTest.margin,
  );
  if (relativeDistanceDifference !== 0) {
    return {
      test: relativeDistanceDifference < 0 ? metabolicTest : respiratoryTest,
      leadReason: 'closerFit',
    };
  }
  const testsOnPhSide = [metabolicTest, respiratoryTest].filter(
    (test) => isAcidosis(test.process) === pH < LIMITS.mixedLead.pHMidpoint,
  );
  if (testsOnPhSide.length === 1) return { test: testsOnPhSide[0], leadReason: 'phSide' };
  return { test: metabolicTest, leadReason: 'tie' };
}

function isBorderline({ pCO2, HCO3 }) {
  const { pCO2Min, pCO2Max, HCO3Min, HCO3Max } = LIMITS.mixedBorderline;
  return pCO2 >= pCO2Min && pCO2 <= pCO2Max && HCO3 >= HCO3Min && HCO3 <= HCO3Max;
}

function classifyOutcome(test, otherProcess, values) {
  if (isBorderline(values)) return 'mixedBorderline';
  if (test.secondProcess === null) return 'mixedFits';
  if (test.secondProcess !== otherProcess) return 'mixedIncomplete';
  return test.distance > test.margin ? 'firm' : 'withinMargin';
}

/** Step 2 for a normal pH with both pCO2 and HCO3 abnormal: tests each process as the lead and chooses one. */
export function assessMixedDisorder(values, levels) {
  const metabolicTest = testResponse(getProcess('HCO3', levels.HCO3), values);
  const respiratoryTest = testResponse(getProcess('pCO2', levels.pCO2), values);
  const { test, leadReason } = chooseLeadTest(metabolicTest, respiratoryTest, values, levels);
  const alternativeTest = test === metabolicTest ? respiratoryTest : metabolicTest;
  const outcome = classifyOutcome(test, alternativeTest.process, values);
  const findings = [
    { process: test.process, possible: outcome === 'mixedBorderline' },
    { process: alternativeTest.process, possible: outcome !== 'firm' },
  ];
  return { outcome, test, alternativeTest, leadReason, findings };
}
