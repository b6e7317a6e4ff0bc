import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  FieldError,
  IconButton,
  Input,
  LabelField,
  Row,
  Typography,
} from '../../../components';
import { FIO2_LIMITS, formatNumber } from '../../../gas';
import { useLanguage } from '../../../hooks';
import { DateTimeInput } from './DateTimeInput';
import { FieldHeading } from './FieldHeading';

function Fio2Field() {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name: 'fio2' });
  const { min, max } = FIO2_LIMITS;
  const hint = t('review.fio2Hint', {
    fractions: `${formatNumber(min, language)}–${formatNumber(max, language, 1)}`,
    percentages: `${formatNumber(min * 100, language)}–${formatNumber(max * 100, language)}`,
  });
  return (
    <Column gap={4}>
      <FieldHeading analyte="fio2" />
      <Row>
        <Input
          ref={ref}
          isNumeric
          testID="fio2"
          aria-label={t('analytes.symbol.fio2')}
          inputAccessoryViewButtonLabel={t('review.done')}
          value={value}
          hasError={fieldState.invalid}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </Row>
      {fieldState.invalid ? (
        <FieldError message={hint} />
      ) : (
        <Typography variant="small" tone="muted">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

function CaseLabelField({ suggestedLabel }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name: 'label' });
  return (
    <LabelField
      ref={ref}
      testID="case-label"
      value={value}
      problem={fieldState.error?.message}
      suggestedLabel={suggestedLabel}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

function SampleTimeField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name: 'sampleTime' });
  return (
    <Column gap={6}>
      <Typography variant="strong">{t('review.sampleTime.label')}</Typography>
      <Row gap={4}>
        <DateTimeInput label={t('review.sampleTime.label')} value={value} onChange={onChange} />
        {value && (
          <IconButton icon="close" label={t('review.sampleTime.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Column>
  );
}

export function DetailsCard({ suggestedLabel }) {
  const { t } = useTranslation();
  return (
    <Card title={t('review.groups.details')} icon="pricetag-outline">
      <CaseLabelField suggestedLabel={suggestedLabel} />
      <SampleTimeField />
      <Fio2Field />
    </Card>
  );
}
