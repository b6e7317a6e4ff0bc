import { useTranslation } from 'react-i18next';
import {
  Calculation,
  Card,
  CardSection,
  RangeBar,
  RemarkList,
  Typography,
  ValueLine,
} from '../../../components';

export function OtherValuesCard({ items, oxygenRatio }) {
  const { t } = useTranslation();
  return (
    <Card testID="other-values" title={t('otherValues.title')} icon="flask-outline">
      {items.map(({ analyte, input, text, bar, limits }) => (
        <CardSection key={analyte}>
          <ValueLine {...input} />
          {text && <Typography>{text}</Typography>}
          {input.level !== 'normal' && <RangeBar {...bar} />}
          <RemarkList remarks={limits} />
        </CardSection>
      ))}
      {oxygenRatio && (
        <CardSection>
          <Typography>{oxygenRatio.text}</Typography>
          {oxygenRatio.calculation && <Calculation {...oxygenRatio.calculation} />}
        </CardSection>
      )}
    </Card>
  );
}
