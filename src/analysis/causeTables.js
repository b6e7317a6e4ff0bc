import {
  METABOLIC_ACIDOSIS,
  METABOLIC_ALKALOSIS,
  RESPIRATORY_ACIDOSIS,
  RESPIRATORY_ALKALOSIS,
} from './processes';

/**
 * The causes of each pattern. `sourceIds` name works that list the cause under that pattern.
 * `evidence` maps an analyte to the level that moves the cause up its table.
 */
export const CAUSE_TABLES = {
  highGap: [
    { id: 'lacticAcidosis', sourceIds: ['mehta2008'], evidence: { lactate: 'high' } },
    { id: 'ketoacidosis', sourceIds: ['mehta2008'], evidence: { glucose: 'high' } },
    { id: 'kidneyFailure', sourceIds: ['mehta2008'] },
    { id: 'methanol', sourceIds: ['mehta2008', 'no-metodebok-acidose'] },
    { id: 'glycols', sourceIds: ['mehta2008', 'no-metodebok-acidose'] },
    { id: 'salicylateAcidosis', sourceIds: ['mehta2008'] },
    { id: 'oxoproline', sourceIds: ['mehta2008'] },
    { id: 'dLactate', sourceIds: ['mehta2008'] },
  ],
  normalGap: [
    { id: 'diarrhoea', sourceIds: ['kellum2000'], evidence: { K: 'low' } },
    { id: 'saline', sourceIds: ['kellum2000'] },
    { id: 'tubularAcidosis', sourceIds: ['kellum2000'], evidence: { K: 'low' } },
    { id: 'lowAldosterone', sourceIds: ['kellum2000', 'vanderbilt'], evidence: { K: 'high' } },
    { id: 'intestinalDrainage', sourceIds: ['kellum2000'] },
    { id: 'carbonicAnhydraseInhibitors', sourceIds: ['vanderbilt'] },
    { id: 'urinaryDiversion', sourceIds: ['vanderbilt'] },
  ],
  alkalosisLowUrineChloride: [
    { id: 'vomiting', sourceIds: ['no-metodebok-alkalose', 'fpnotebook-urine-cl'], evidence: { K: 'low' } },
    { id: 'diuretics', sourceIds: ['no-metodebok-alkalose', 'fpnotebook-urine-cl'], evidence: { K: 'low' } },
    { id: 'afterHypercapnia', sourceIds: ['no-metodebok-alkalose', 'fpnotebook-urine-cl'] },
  ],
  alkalosisHighUrineChloride: [
    { id: 'mineralocorticoidExcess', sourceIds: ['fpnotebook-urine-cl'], evidence: { K: 'low' } },
    { id: 'alkaliLoad', sourceIds: ['no-metodebok-alkalose', 'fpnotebook-urine-cl'] },
    { id: 'potassiumDepletion', sourceIds: ['fpnotebook-urine-cl'], evidence: { K: 'low' } },
    { id: 'saltWastingTubulopathy', sourceIds: ['fpnotebook-urine-cl'] },
  ],
  respiratoryAcidosis: [
    { id: 'obstructiveLungDisease', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'sedatives', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'brainLesionHypoventilation', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'neuromuscularWeakness', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'chestWall', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'upperAirway', sourceIds: ['litfl-resp-acidosis'] },
    { id: 'equipmentDeadSpace', sourceIds: ['litfl-resp-acidosis'] },
  ],
  respiratoryAlkalosis: [
    { id: 'lungDisease', sourceIds: ['harrison-resp-alkalosis'] },
    { id: 'hypoxaemia', sourceIds: ['harrison-resp-alkalosis'], evidence: { pO2: 'low' } },
    { id: 'pulmonaryEmbolism', sourceIds: ['no-metodebok-resp-alkalose'] },
    { id: 'sepsisOrFever', sourceIds: ['harrison-resp-alkalosis'], evidence: { lactate: 'high' } },
    { id: 'painOrAnxiety', sourceIds: ['harrison-resp-alkalosis'] },
    { id: 'salicylateAlkalosis', sourceIds: ['harrison-resp-alkalosis'] },
    { id: 'liverFailureOrPregnancy', sourceIds: ['harrison-resp-alkalosis'] },
    { id: 'brainLesionHyperventilation', sourceIds: ['harrison-resp-alkalosis'] },
    { id: 'overVentilation', sourceIds: ['harrison-resp-alkalosis'] },
  ],
  lowGap: [
    { id: 'measurementError', sourceIds: ['kraut2007'] },
    { id: 'lowAlbumin', sourceIds: ['kraut2007'], evidence: { albumin: 'low' } },
    { id: 'paraprotein', sourceIds: ['kraut2007'] },
    { id: 'lithium', sourceIds: ['kraut2007'] },
    { id: 'halides', sourceIds: ['kraut2007'] },
  ],
  acidosisWithHyperventilation: [
    { id: 'salicylateMixed', sourceIds: ['rcem-mixed', 'no-metodebok-resp-alkalose'] },
    { id: 'septicShock', sourceIds: ['rcem-mixed'], evidence: { lactate: 'high' } },
    { id: 'heartAndKidneyFailure', sourceIds: ['rcem-mixed'] },
  ],
  bothAcidoses: [
    {
      id: 'respiratoryFailureWithLactate',
      sourceIds: ['rcem-mixed'],
      evidence: { lactate: 'high', pO2: 'low' },
    },
  ],
  alkalosisWithRetention: [{ id: 'copdWithChlorideLoss', sourceIds: ['rcem-mixed'] }],
  bothAlkaloses: [
    { id: 'diureticsWithPneumonia', sourceIds: ['rcem-mixed'] },
    { id: 'vomitingWithHeartFailure', sourceIds: ['rcem-mixed'] },
  ],
  bothMetabolic: [{ id: 'acidosisWithAlkaliGain', sourceIds: ['rcem-mixed'] }],
};

/**
 * The tables for pairs of processes. `minFirmCount` is how many of the two findings must be firm.
 * An `isHighGapPattern` does not fit a normal-gap acidosis.
 */
export const MIXED_PATTERNS = [
  {
    tableId: 'acidosisWithHyperventilation',
    processes: [METABOLIC_ACIDOSIS, RESPIRATORY_ALKALOSIS],
    minFirmCount: 1,
    isHighGapPattern: true,
  },
  {
    tableId: 'bothAcidoses',
    processes: [METABOLIC_ACIDOSIS, RESPIRATORY_ACIDOSIS],
    minFirmCount: 2,
    isHighGapPattern: true,
  },
  {
    tableId: 'alkalosisWithRetention',
    processes: [METABOLIC_ALKALOSIS, RESPIRATORY_ACIDOSIS],
    minFirmCount: 2,
  },
  { tableId: 'bothAlkaloses', processes: [METABOLIC_ALKALOSIS, RESPIRATORY_ALKALOSIS], minFirmCount: 2 },
  { tableId: 'bothMetabolic', processes: [METABOLIC_ACIDOSIS, METABOLIC_ALKALOSIS], minFirmCount: 2 },
];
