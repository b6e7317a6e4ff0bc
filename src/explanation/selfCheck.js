import { getProcess, hasFinding, hasFirmFinding, interpret, mergeFindings, PROCESSES } from '../analysis';
import { getI18n } from '../i18n';
import { capitaliseFirst } from './wording';

const DELTA_ANSWERS = {
  mainlyNormalGap: 'normalGapToo',
  bothKinds: 'normalGapToo',
  highGapAlone: 'highGapAlone',
  alkalosis: 'alkalosisToo',
  alkalosisWithoutRatio: 'alkalosisToo',
  gapNotHigh: 'addsNothing',
};

// Each builder returns `{ key, options, answer, fairAnswers }`. A fair answer is accepted beside the app's own.

function buildPhQuestion({ primary }) {
  return { key: 'ph', options: ['low', 'normal', 'high'], answer: primary.levels.pH, fairAnswers: [] };
}

function buildPrimaryQuestion({ primary, compensation }) {
  const findings = mergeFindings([...primary.findings, ...compensation.findings]);
  const isMixed = primary.branch === 'bothExplain' || primary.branch === 'bothAbnormal';
  // With one value that explains the pH, a second process is not the primary one.
  const equalProcesses = primary.branch === 'oneExplains' ? [] : findings.map((finding) => finding.process);
  return {
    key: 'primary',
    options: [...PROCESSES, 'mixed', 'none'],
    answer: isMixed ? 'mixed' : (primary.lead ?? 'none'),
    isPossible: primary.branch === 'bothAbnormal' || primary.findings.some((finding) => finding.possible),
    fairAnswers: [
      ...equalProcesses,
      findings.length > 1 && 'mixed',
      findings.every((finding) => finding.possible) && 'none',
    ].filter(Boolean),
  };
}

function buildCompensationQuestion({ primary, compensation }) {
  const { test } = compensation;
  const findings = [...primary.findings, ...compensation.findings];
  const secondProcesses = ['high', 'low'].map((level) => getProcess(test.expected.analyte, level));
  const question = { key: 'compensation', lead: test.process, options: ['asExpected', ...secondProcesses] };
  const firmProcess = secondProcesses.find((process) => hasFirmFinding(findings, process));
  if (firmProcess)
    return { ...question, answer: firmProcess, fairAnswers: test.secondProcess ? [] : ['asExpected'] };

  const answer = hasFinding(findings, test.secondProcess) ? test.secondProcess : 'asExpected';
  const mentionedProcesses = secondProcesses.filter(
    (process) => process === test.secondProcess || hasFinding(findings, process),
  );
  return {
    ...question,
    answer,
    isPossible: answer !== 'asExpected',
    fairAnswers: ['asExpected', ...mentionedProcesses],
  };
}

function buildGapQuestion({ anionGap }) {
  const isPossible = anionGap.support === 'weak';
  return {
    key: 'anionGap',
    options: ['high', 'normal', 'low'],
    answer: anionGap.level,
    isPossible,
    fairAnswers: isPossible ? ['normal'] : [],
  };
}

function buildDeltaQuestion({ anionGap, delta }) {
  const isPossible = delta.uncertaintyReason !== null;
  const neighbouringOutcomes = delta.nearEdge && !delta.isAlreadyFound ? delta.nearEdge.outcomes : [];
  const fairAnswers = [
    ...neighbouringOutcomes.map((outcome) => DELTA_ANSWERS[outcome]),
    isPossible && 'highGapAlone',
    (anionGap.support === 'weak' || (isPossible && delta.ratio === null)) && 'addsNothing',
  ].filter(Boolean);
  const options = ['highGapAlone', 'normalGapToo', 'alkalosisToo', 'addsNothing'];
  return { key: 'delta', options, answer: DELTA_ANSWERS[delta.outcome], isPossible, fairAnswers };
}

function gradeOption(option, { answer, fairAnswers }) {
  if (option === answer) return 'same';
  return fairAnswers.includes(option) ? 'fair' : 'different';
}

function describeQuestion(question, t) {
  const { key, lead, options, answer, isPossible } = question;
  const nameOption = (option) =>
    PROCESSES.includes(option)
      ? capitaliseFirst(t(`selfCheck.questions.${key}.process`, { process: t(`findings.process.${option}`) }))
      : t(`selfCheck.questions.${key}.options.${option}`);
  return {
    key,
    prompt: t(`selfCheck.questions.${key}.prompt`, { process: lead && t(`findings.process.${lead}`) }),
    options: options.map((option) => ({
      value: option,
      label: nameOption(option),
      grade: gradeOption(option, question),
    })),
    appAnswer: isPossible
      ? t('selfCheck.possibleAnswer', { answer: nameOption(answer) })
      : nameOption(answer),
  };
}

/** Returns `{ stepKey, questions }` for each step that can be assessed. Each option carries its `grade`. */
export function createSelfCheck(measurements, language) {
  const { t } = getI18n(language);
  const { steps } = interpret(measurements);
  return [
    {
      stepKey: 'primary',
      isAsked: steps.primary.branch !== 'skipped',
      builders: [buildPhQuestion, buildPrimaryQuestion],
    },
    {
      stepKey: 'compensation',
      isAsked: steps.compensation.test !== null,
      builders: [buildCompensationQuestion],
    },
    { stepKey: 'anionGap', isAsked: steps.anionGap.level !== null, builders: [buildGapQuestion] },
    { stepKey: 'delta', isAsked: steps.delta.outcome in DELTA_ANSWERS, builders: [buildDeltaQuestion] },
  ]
    .filter((stage) => stage.isAsked)
    .map(({ stepKey, builders }) => ({
      stepKey,
      questions: builders.map((buildQuestion) => describeQuestion(buildQuestion(steps), t)),
    }));
}
