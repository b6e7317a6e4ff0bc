import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { interpret } from '../../../analysis';
import { Button, Calculation, Notice, Typography } from '../../../components';
import { describeCalculatedHco3, describeMeasurement, formatQuantity } from '../../../explanation';
import { formatNumber, getDisplayUnit } from '../../../gas';
import { usePreferences } from '../../../hooks';
import { readMeasurement, readMeasurements } from '../formValues';

function CalculatedHco3Offer({ unit, onChangeText }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const interpretation = interpret(readMeasurements(useWatch({ name: 'rows' })));
  const calculation = describeCalculatedHco3(interpretation, preferences);
  if (!calculation) return null;
  const { calculatedHco3 } = interpretation.consistency;
  return (
    <>
      <Calculation {...calculation} />
      <Button
        label={t('review.useCalculated', {
          value: formatQuantity(calculatedHco3, unit, preferences.language),
        })}
        onPress={() => onChangeText(formatNumber(calculatedHco3, preferences.language))}
      />
    </>
  );
}

/** Says where a row's value and unit came from, or why the parser left the row empty. */
export function RowHints({ analyte, row, skipReason, onChangeText }) {
  const { t } = useTranslation();
  const preferences = usePreferences();

  if (row.text === '') {
    if (!skipReason) return null;
    return (
      <Notice text={t(`review.skipped.${skipReason}`)}>
        {skipReason === 'standardBicarbonateOnly' && (
          <CalculatedHco3Offer unit={row.unit} onChangeText={onChangeText} />
        )}
      </Notice>
    );
  }

  const measurement = readMeasurement(analyte, row);
  const isInOtherUnit = measurement && row.unit !== getDisplayUnit(analyte, preferences);
  const hints = [
    row.sourceLabel && t('review.readFrom', { label: row.sourceLabel }),
    row.isUnitFromSettings && t('review.unitFromSettings', { unit: row.unit }),
    isInOtherUnit && t('review.inYourUnit', { value: describeMeasurement(measurement, preferences).text }),
  ].filter(Boolean);
  if (hints.length === 0) return null;
  return (
    <Typography variant="small" tone="muted">
      {hints.join(' ')}
    </Typography>
  );
}
