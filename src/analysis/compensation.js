import { testResponse } from './expectedResponse';
import { hasFinding, hasFirmFinding } from './findings';
import { LIMITS } from './limits';
import { canAssess } from './missing';
import { assessMixedDisorder } from './mixedDisorder';
import { METABOLIC_ACIDOSIS, METABOLIC_ALKALOSIS } from './processes';
import { classifyLevel } from './values';

const FINDINGS_BEYOND_BOUND = {
  low: { process: METABOLIC_ACIDOSIS, possible: false },
  high: { process: METABOLIC_ALKALOSIS, possible: true },
};

const OUTCOMES_WITH_FINDING = ['firm', 'withinMargin', 'leadPossible'];

function classifyOutcome(test, primaryStep) {
  if (test.secondProcess === null) return 'asExpected';
  if (primaryStep.branch === 'oneAbnormal') return 'noteOnly';
  if (hasFirmFinding(primaryStep.findings, test.secondProcess)) return 'alreadyFound';
  if (!hasFirmFinding(primaryStep.findings, test.process)) return 'leadPossible';
  return test.distance > test.margin ? 'firm' : 'withinMargin';
}

function testLead(values, primaryStep) {
  if (!canAssess('compensation', values)) return { outcome: 'skipped', findings: [] };
  if (primaryStep.branch === 'bothAbnormal') return assessMixedDisorder(values, primaryStep.levels);
  if (primaryStep.lead === null) return { outcome: 'notApplicable', findings: [] };

  const test = testResponse(primaryStep.lead, values);
  const outcome = classifyOutcome(test, primaryStep);
  const findings = OUTCOMES_WITH_FINDING.includes(outcome)
    ? [{ process: test.secondProcess, possible: outcome !== 'firm' }]
    : [];
  return { outcome, test, findings };
}

/**
 * Step 2. `exceededBound` is 'low' or 'high' when HCO3 is beyond what compensation alone can produce, and
 * `isBoundDecisive` says that this adds a finding, or makes one firm, where the tests did not.
 */
export function assessCompensation(values, primaryStep) {
  const result = { test: null, alternativeTest: null, leadReason: null, ...testLead(values, primaryStep) };
  const boundLevel = classifyLevel(values.HCO3, LIMITS.compensationBounds);
  const boundFinding = FINDINGS_BEYOND_BOUND[boundLevel];
  if (!boundFinding) return { ...result, exceededBound: null, isBoundDecisive: false };

  const hasEquivalentFinding = boundFinding.possible ? hasFinding : hasFirmFinding;
  const isBoundDecisive = !hasEquivalentFinding(
    [...primaryStep.findings, ...result.findings],
    boundFinding.process,
  );
  return {
    ...result,
    exceededBound: boundLevel,
    isBoundDecisive,
    findings: [...result.findings, boundFinding],
  };
}
