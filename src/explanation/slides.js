import { getI18n } from '../i18n';

// Used only to divide blocks between the two columns; the renderer measures the real height.
const CHARACTERS_PER_LINE = 50;
const MAX_SINGLE_COLUMN_LINE_COUNT = 10;
const MAX_FULL_CALCULATION_COUNT = 3;

function estimateLineCount(blocks) {
  const lines = blocks
    .flatMap((block) => Object.values(block).filter(Boolean))
    .flatMap((text) => text.split('\n'));
  return (
    blocks.length + lines.reduce((count, line) => count + Math.ceil(line.length / CHARACTERS_PER_LINE), 0)
  );
}

function splitIntoColumns(blocks) {
  if (estimateLineCount(blocks) <= MAX_SINGLE_COLUMN_LINE_COUNT) return [blocks];
  const splits = blocks.map((_, index) => [blocks.slice(0, index + 1), blocks.slice(index + 1)]);
  const getTallerColumn = (columns) => Math.max(...columns.map(estimateLineCount));
  const [mostEvenSplit] = splits.sort((first, second) => getTallerColumn(first) - getTallerColumn(second));
  return mostEvenSplit.filter((column) => column.length > 0);
}

function formatInput({ symbol, text, equivalent }) {
  return [`${symbol}:`, text, equivalent].filter(Boolean).join(' ');
}

function createOpeningSlide({ enteredValues, sampleWarning }, t) {
  const warningBlocks = sampleWarning ? [{ text: sampleWarning.text }] : [];
  return {
    caption: t('common.tagline'),
    title: t('slides.openingTitle'),
    blocks: [
      ...enteredValues.map(({ symbol, text }) => ({ largeText: `${symbol}  ${text}` })),
      ...warningBlocks,
    ],
  };
}

function createCalculationBlocks(calculations) {
  if (calculations.length > MAX_FULL_CALCULATION_COUNT) {
    return calculations.map(({ label, working }) => ({ heading: label, strongText: working }));
  }
  return calculations.map(({ label, formula, working, converted }) => ({
    heading: label,
    text: formula,
    strongText: working,
    footnote: converted,
  }));
}

function createStepSlide(step, t) {
  const inputs = Object.values(step.inputs);
  const blocks = [
    inputs.length > 0 && { heading: t('analysis.sections.inputs'), text: inputs.map(formatInput).join('\n') },
    step.status !== 'assessed' && { text: step.text },
    ...createCalculationBlocks(step.calculations),
    ...step.tables.map(({ title, causes }) => ({
      heading: title,
      text: causes.map((cause) => cause.name).join(' · '),
    })),
    ...(step.tables.length > 0 ? [] : step.notes.map(({ text }) => ({ text }))),
    step.bar && { heading: t('analysis.sections.limits'), text: step.bar.description },
  ];
  return {
    caption: t('analysis.stepTitle', { number: step.number, title: step.title }),
    title: step.verdict,
    blocks: blocks.filter(Boolean),
    sources: step.sourceRef ? t('slides.sources', { sources: step.sourceRef }) : null,
  };
}

function createClosingSlide(
  { headline, possibleLine, headlineNotes, consistencyWarning, missingTitle, missing },
  t,
) {
  const blocks = [
    possibleLine && { strongText: possibleLine },
    ...headlineNotes.map((text) => ({ text })),
    consistencyWarning && { heading: consistencyWarning.title, text: consistencyWarning.text },
    missingTitle
      ? { heading: t('analysis.cannotBeAssessed'), text: missing.map((item) => item.text).join('\n') }
      : { text: t('slides.nothingMissing') },
  ];
  return { caption: t('analysis.mainFinding'), title: headline, blocks: blocks.filter(Boolean) };
}

/** Returns the slides of an AnalysisResult: the values, one slide per step, and the headline. */
export function createSlides(result, language) {
  const { t } = getI18n(language);
  const slides = [
    createOpeningSlide(result, t),
    ...result.steps.map((step) => createStepSlide(step, t)),
    createClosingSlide(result, t),
  ];
  return slides.map(({ blocks, ...slide }) => ({
    ...slide,
    columns: splitIntoColumns(blocks),
    footer: `${t('common.appName')} · ${t('common.teachingOnly')}`,
  }));
}
