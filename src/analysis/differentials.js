import { CAUSE_TABLES, MIXED_PATTERNS } from './causeTables';
import { hasFinding, hasFirmFinding } from './findings';
import { hasAcidoticLactate } from './lactate';
import { LIMITS } from './limits';
import { moveToFront } from './ordering';
import {
  METABOLIC_ACIDOSIS,
  METABOLIC_ALKALOSIS,
  RESPIRATORY_ACIDOSIS,
  RESPIRATORY_ALKALOSIS,
} from './processes';
import { classifyLevel } from './values';

const TABLE_IDS_BY_PROCESS = {
  [METABOLIC_ALKALOSIS]: ['alkalosisLowUrineChloride', 'alkalosisHighUrineChloride'],
  [RESPIRATORY_ACIDOSIS]: ['respiratoryAcidosis'],
  [RESPIRATORY_ALKALOSIS]: ['respiratoryAlkalosis'],
};

function listAcidosisTableIds({ acidosisKind, gapStep, deltaStep }) {
  if (gapStep.level === null) return ['highGap', 'normalGap'];
  if (acidosisKind === 'normalGap') return ['normalGap'];
  const hasNormalGapPart = gapStep.level === 'high' ? deltaStep.hasNormalGapPart : gapStep.hasEarlierAcidosis;
  return hasNormalGapPart ? ['highGap', 'normalGap'] : ['highGap'];
}

function listMixedTables(findings, acidosisKind) {
  return MIXED_PATTERNS.flatMap(({ tableId, processes, minFirmCount, isHighGapPattern }) => {
    if (isHighGapPattern && acidosisKind === 'normalGap') return [];
    const firmCount = processes.filter((process) => hasFirmFinding(findings, process)).length;
    const fits = firmCount >= minFirmCount && processes.every((process) => hasFinding(findings, process));
    return fits ? [{ id: tableId, possible: firmCount < processes.length }] : [];
  });
}

function attachEvidence({ id, sourceIds, evidence: supportingLevels = {} }, values) {
  const evidence = Object.entries(supportingLevels)
    .filter(([analyte]) => values[analyte] !== null)
    .map(([analyte, supportingLevel]) => {
      // Albumin has no cited reference range, so it is shown without a level.
      const level = LIMITS[analyte] ? classifyLevel(values[analyte], LIMITS[analyte]) : null;
      return { analyte, level, isSupporting: level === supportingLevel };
    });
  return { id, sourceIds, evidence };
}

function rankCauses(tableId, values) {
  const causes = CAUSE_TABLES[tableId].map((cause) => attachEvidence(cause, values));
  return moveToFront(causes, (cause) => cause.evidence.some((item) => item.isSupporting));
}

/** Step 5. Returns the tables `{ id, possible, causes }` that the findings call for, in display order. */
export function listDifferentials(values, { findings, acidosisKind, gapStep, deltaStep }) {
  const findingTables = findings.flatMap(({ process, possible }) => {
    const tableIds =
      process === METABOLIC_ACIDOSIS
        ? listAcidosisTableIds({ acidosisKind, gapStep, deltaStep })
        : TABLE_IDS_BY_PROCESS[process];
    return tableIds.map((id) => ({ id, possible }));
  });
  const tables = [
    ...listMixedTables(findings, acidosisKind),
    ...moveToFront(findingTables, (table) => table.id === 'highGap' && hasAcidoticLactate(values)),
    ...(gapStep.level === 'low' ? [{ id: 'lowGap', possible: false }] : []),
  ];
  return tables.map((table) => ({ ...table, causes: rankCauses(table.id, values) }));
}
