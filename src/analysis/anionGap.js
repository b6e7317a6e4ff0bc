import { roundToTenth } from '../gas';
import { hasFinding, hasFirmFinding } from './findings';
import { hasAcidoticLactate } from './lactate';
import { LIMITS } from './limits';
import { canAssess } from './missing';
import { METABOLIC_ACIDOSIS } from './processes';
import { classifyLevel } from './values';

function correctForAlbumin(gap, albumin) {
  const correction = LIMITS.albuminCorrection;
  return roundToTenth(gap + correction.factor * (correction.albumin - albumin));
}

/** Returns what makes a high gap a firm finding, or 'weak' when nothing does. */
function findHighGapSupport(gap, values, earlierFindings) {
  if (hasFirmFinding(earlierFindings, METABOLIC_ACIDOSIS)) return 'earlierStep';
  if (gap >= LIMITS.gapMargin.firmFrom) return 'size';
  return hasAcidoticLactate(values) ? 'lactate' : 'weak';
}

/** Step 3. `gapInUse` is the corrected gap when albumin is present; `level` is null when the step is skipped. */
export function assessAnionGap(values, earlierFindings) {
  const measuredGap = canAssess('anionGap', values)
    ? roundToTenth(values.Na - (values.Cl + values.HCO3))
    : null;
  const correctedGap = canAssess('correctedAnionGap', values)
    ? correctForAlbumin(measuredGap, values.albumin)
    : null;
  const gapInUse = correctedGap ?? measuredGap;
  const level = classifyLevel(gapInUse, LIMITS.anionGap);
  const support = level === 'high' ? findHighGapSupport(gapInUse, values, earlierFindings) : null;
  return {
    measuredGap,
    measuredLevel: classifyLevel(measuredGap, LIMITS.anionGap),
    correctedGap,
    gapInUse,
    level,
    support,
    isUpperNormal: level === 'normal' && gapInUse >= LIMITS.gapMargin.upperNormalFrom,
    hasEarlierAcidosis: hasFinding(earlierFindings, METABOLIC_ACIDOSIS),
    hasEarlierFirmAcidosis: hasFirmFinding(earlierFindings, METABOLIC_ACIDOSIS),
    findings: level === 'high' ? [{ process: METABOLIC_ACIDOSIS, possible: support === 'weak' }] : [],
  };
}
