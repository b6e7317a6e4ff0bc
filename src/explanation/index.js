export { summariseCase } from './caseSummary';
export { describeAllLimits, describeSource } from './citations';
export { describeCalculatedHco3, describeConsistencyWarning } from './consistency';
export { explainCase } from './explain';
export { describeMeasurement, formatQuantity } from './quantities';
export { describeSampleWarning } from './sampleWarning';
export { createSelfCheck } from './selfCheck';
export { convertFormulaToSpeech } from './speech';
export { summariseValues } from './valueSummary';
