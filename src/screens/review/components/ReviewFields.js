import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, SampleWarning, Typography } from '../../../components';
import { describeSampleWarning } from '../../../explanation';
import { ANALYTE_GROUPS } from '../../../gas';
import { useLanguage } from '../../../hooks';
import { AnalyteRow } from './AnalyteRow';
import { DetailsCard } from './DetailsCard';
import { ReviewConsistency } from './ReviewConsistency';

const GROUP_ICONS = { acidBase: 'water-outline', anionGap: 'stats-chart-outline', other: 'flask-outline' };

export function ReviewFields({ gas, focusedAnalyte, suggestedLabel }) {
  const { t } = useTranslation();
  const sampleWarning = describeSampleWarning(gas.sample, useLanguage());
  const isNewScan = gas.source === 'scan' && !gas.id;
  const inputsRef = useRef({});

  function registerInput(analyte, input) {
    inputsRef.current[analyte] = input;
  }

  // The form's own setFocus waits for a timer, during which a fast keystroke would land in the previous field.
  const focusInput = (analyte) => inputsRef.current[analyte].focus();

  return (
    <>
      {isNewScan ? (
        <Notice text={t('review.scanIntroduction')} />
      ) : (
        <Typography tone="muted">{t('review.introduction')}</Typography>
      )}
      {sampleWarning && <SampleWarning {...sampleWarning} />}
      {Object.entries(ANALYTE_GROUPS).map(([group, analytes]) => (
        <Card key={group} title={t(`review.groups.${group}`)} icon={GROUP_ICONS[group]}>
          {analytes.map((analyte) => (
            <AnalyteRow
              key={analyte}
              analyte={analyte}
              onInputMount={registerInput}
              onFocusRequest={focusInput}
              hasInitialFocus={analyte === focusedAnalyte}
              skipReason={gas.skipped?.find((item) => item.analyte === analyte)?.reason}
            />
          ))}
          {group === 'acidBase' && <ReviewConsistency />}
        </Card>
      ))}
      <DetailsCard suggestedLabel={suggestedLabel} />
    </>
  );
}
