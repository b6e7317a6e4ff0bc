import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Column, FieldError, Input, Row, Typography } from '../../../components';
import { CONTROL_RADIUS } from '../../../constants';
import { formatQuantity } from '../../../explanation';
import {
  ANALYTES,
  countDecimals,
  formatNumber,
  getAllowedUnits,
  getHardLimits,
  toggleSign,
} from '../../../gas';
import { useLanguage, usePalette } from '../../../hooks';
import { FieldHeading } from './FieldHeading';
import { RowHints } from './RowHints';

function RowError({ analyte, unit, problem }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { min, max } = getHardLimits(analyte, unit);
  const minDecimals = Math.max(countDecimals(min), countDecimals(max));
  const range = {
    min: formatNumber(min, language, minDecimals),
    max: formatQuantity(max, unit, language, minDecimals),
  };
  return <FieldError message={t(`review.problem.${problem}`, range)} />;
}

export function AnalyteRow({ analyte, hasInitialFocus, skipReason, onInputMount, onFocusRequest }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { clearErrors, getFieldState } = useFormContext();
  const {
    field: { ref, value: row, onChange, onBlur },
    fieldState,
  } = useController({ name: `rows.${analyte}` });

  const symbol = t(`analytes.symbol.${analyte}`);
  const otherUnit = getAllowedUnits(analyte).find((unit) => unit !== row.unit);
  const nextAnalyte = ANALYTES[ANALYTES.indexOf(analyte) + 1];
  const isScanned = row.origin === 'scan';
  const problem = fieldState.error?.message;

  function registerInput(input) {
    ref(input);
    onInputMount(analyte, input);
  }

  function changeText(text) {
    onChange({ ...row, text, origin: 'type', confirmed: true, sourceLabel: null });
    if (getFieldState('rows.pH').error?.message === 'noValues') clearErrors('rows.pH');
  }

  return (
    <Column
      gap={4}
      style={
        isScanned && [
          styles.scanned,
          { backgroundColor: row.confirmed ? palette.successTint : palette.warningTint },
        ]
      }
    >
      <FieldHeading analyte={analyte}>
        {row.text !== '' && (
          <Typography variant="tag" tone="muted">
            {t(`review.origin.${row.origin}`)}
          </Typography>
        )}
      </FieldHeading>
      <Row wraps gap={8}>
        <Input
          ref={registerInput}
          isNumeric
          testID={`value-${analyte}`}
          aria-label={`${symbol} ${row.unit}`.trim()}
          value={row.text}
          hasError={Boolean(problem)}
          autoFocus={hasInitialFocus}
          enterKeyHint={nextAnalyte ? 'next' : 'done'}
          inputAccessoryViewButtonLabel={t(nextAnalyte ? 'review.next' : 'review.done')}
          submitBehavior="submit"
          onChangeText={changeText}
          onBlur={row.text === '' ? undefined : onBlur}
          onSubmitEditing={() => (nextAnalyte ? onFocusRequest(nextAnalyte) : Keyboard.dismiss())}
        />
        {analyte === 'BE' && (
          <Button
            label="+/−"
            aria-label={t('review.toggleSign')}
            onPress={() => changeText(toggleSign(row.text))}
          />
        )}
        {otherUnit && (
          <Button
            testID={`unit-${analyte}`}
            icon="swap-horizontal"
            label={row.unit}
            aria-label={t('review.changeUnit', { symbol, unit: row.unit, otherUnit })}
            onPress={() => onChange({ ...row, unit: otherUnit, isUnitFromSettings: false })}
          />
        )}
        {isScanned && (
          <Button
            testID={`confirm-${analyte}`}
            role="checkbox"
            aria-checked={row.confirmed}
            aria-label={`${t('review.confirm')} ${symbol}`}
            icon={row.confirmed ? 'checkbox' : 'square-outline'}
            label={t('review.confirm')}
            onPress={() => onChange({ ...row, confirmed: !row.confirmed })}
          />
        )}
      </Row>
      {problem && <RowError analyte={analyte} unit={row.unit} problem={problem} />}
      <RowHints analyte={analyte} row={row} skipReason={skipReason} onChangeText={changeText} />
    </Column>
  );
}

const styles = StyleSheet.create({
  scanned: { padding: 8, marginHorizontal: -8, borderRadius: CONTROL_RADIUS },
});
