import { hasAcidoticLactate } from './lactate';

const OUTCOMES_WITH_NORMAL_GAP_PART = ['mainlyNormalGap', 'bothKinds'];

/** Returns how a metabolic acidosis in this gas is named: 'highGap', 'bothKinds', 'normalGap' or 'unclassified'. */
export function classifyAcidosisKind(values, gapStep, deltaStep) {
  if (gapStep.level === 'high') {
    return OUTCOMES_WITH_NORMAL_GAP_PART.includes(deltaStep.outcome) ? 'bothKinds' : 'highGap';
  }
  return gapStep.level === null || hasAcidoticLactate(values) ? 'unclassified' : 'normalGap';
}
