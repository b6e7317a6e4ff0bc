import { hasAcidoticLactate } from './lactate';

/**
 * Returns how a metabolic acidosis in this gas is named: 'highGap', 'bothKinds', 'normalGap' or 'unclassified'.
 * The gap can miss a high lactate, so with one the name never says normal-gap.
 */
export function classifyAcidosisKind(values, gapStep, deltaStep) {
  if (gapStep.level === null) return 'unclassified';
  if (hasAcidoticLactate(values)) return gapStep.level === 'high' ? 'highGap' : 'unclassified';
  if (gapStep.level !== 'high') return 'normalGap';
  return deltaStep.hasNormalGapPart ? 'bothKinds' : 'highGap';
}
