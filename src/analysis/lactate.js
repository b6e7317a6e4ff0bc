import { LIMITS } from './limits';
import { METABOLIC_ACIDOSIS } from './processes';

export function hasAcidoticLactate({ lactate }) {
  return lactate !== null && lactate >= LIMITS.lacticAcidosis.min;
}

export function listLactateFindings(values) {
  return hasAcidoticLactate(values) ? [{ process: METABOLIC_ACIDOSIS, possible: true }] : [];
}
