import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../../components';
import { formatDateTime } from '../../../i18n';
import { useLanguage, usePalette } from '../../../hooks';

const IOS_LOCALES = { en: 'en-GB', nb: 'nb-NO' };

// Android has no combined dialog: the chosen date is the starting value of the time dialog.
function openAndroidDialogs(initialDate, onSelect) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: initialDate,
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: date,
        onValueChange: (_timeEvent, dateTime) => onSelect(dateTime),
      }),
  });
}

/** `value` is an ISO string or null. */
export function DateTimeInput({ label, value, onChange }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const selectDate = (date) => onChange(date.toISOString());

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        testID="sample-time"
        accessibilityLabel={label}
        mode="datetime"
        locale={IOS_LOCALES[language]}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        value={new Date(value)}
        onValueChange={(_event, date) => selectDate(date)}
      />
    );
  }

  function startEditing() {
    const initialDate = value ? new Date(value) : new Date();
    if (Platform.OS === 'android') openAndroidDialogs(initialDate, selectDate);
    else selectDate(initialDate);
  }

  return (
    <Button
      grows
      icon="time-outline"
      label={value ? formatDateTime(value, language) : t('review.sampleTime.set')}
      onPress={startEditing}
    />
  );
}
