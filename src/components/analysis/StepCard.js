import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../../constants';
import { usePalette } from '../../hooks';
import { Button } from '../Button';
import { Card, CardSection } from '../Card';
import { Column } from '../Layout';
import { Heading, Typography } from '../Typography';
import { AcidBaseMap } from './AcidBaseMap';
import { Calculation } from './Calculation';
import { CauseTable } from './CauseTable';
import { RemarkList } from './CitedBlock';
import { IonColumns } from './IonColumns';
import { RangeBar } from './RangeBar';
import { ValueLines } from './ValueLine';

const STEP_ICONS = {
  primary: 'compass-outline',
  compensation: 'swap-vertical-outline',
  anionGap: 'stats-chart-outline',
  delta: 'triangle-outline',
  differentials: 'list-outline',
};

function Section({ name, children }) {
  const { t } = useTranslation();
  return (
    <CardSection>
      <Heading level={3} variant="tag" tone="muted">
        {t(`analysis.sections.${name}`)}
      </Heading>
      {children}
    </CardSection>
  );
}

function Cautions({ title, cautions }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(isExpanded ? 'common.less' : 'common.more');
  return (
    <>
      <Button
        variant="link"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={label}
        aria-label={`${label}: ${title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RemarkList remarks={cautions} />}
    </>
  );
}

export function StepCard({ ref, step }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputs = Object.values(step.inputs);
  return (
    <Card
      ref={ref}
      testID={`step-${step.key}`}
      title={t('analysis.stepTitle', { number: step.number, title: step.title })}
      icon={STEP_ICONS[step.key]}
      isMuted={step.status === 'skipped'}
    >
      <Column gap={4}>
        <Typography tone="muted">{step.question}</Typography>
        <Typography variant="title" tone={step.status === 'assessed' ? 'text' : 'muted'}>
          {step.verdict}
        </Typography>
      </Column>
      <Typography>{step.text}</Typography>
      {step.bar && <RangeBar {...step.bar} />}
      {step.notes.length > 0 && (
        <Column style={[styles.notes, { backgroundColor: palette.warningTint }]}>
          <RemarkList remarks={step.notes} />
        </Column>
      )}
      {inputs.length > 0 && (
        <Section name="inputs">
          <ValueLines values={inputs} />
        </Section>
      )}
      {step.calculations.length > 0 && (
        <Section name="calculations">
          {step.calculations.map((calculation) => (
            <Calculation key={calculation.label} {...calculation} />
          ))}
        </Section>
      )}
      {step.map && <AcidBaseMap {...step.map} />}
      {step.ionColumns && <IonColumns {...step.ionColumns} />}
      {step.tables.map((table) => (
        <CauseTable key={table.id} {...table} />
      ))}
      {step.limits.length > 0 && (
        <Section name="limits">
          <RemarkList remarks={step.limits} />
        </Section>
      )}
      {step.cautions.length > 0 && <Cautions title={step.title} cautions={step.cautions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { padding: 12, borderRadius: CONTROL_RADIUS },
});
