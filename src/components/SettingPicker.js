import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, FONT_FAMILIES } from '../constants';
import { usePalette, useSettings } from '../hooks';
import { Column } from './Layout';
import { Typography } from './Typography';

/** A picker bound to the setting called `name`. */
export function SettingPicker({ name, options, testID }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const value = useSettings((settings) => settings[name]);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const label = t(`settings.${name}.label`);
  return (
    <Column gap={6}>
      <Typography variant="strong">{label}</Typography>
      <View style={[styles.frame, { borderColor: palette.controlOutline }]}>
        <Picker
          testID={testID}
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(option) => updateSettings({ [name]: option })}
          dropdownIconColor={palette.text}
          style={[styles.picker, { color: palette.text, backgroundColor: palette.inset }]}
          itemStyle={[styles.iosWheel, { color: palette.text }]}
        >
          {options.map((option) => (
            <Picker.Item key={option} value={option} label={t(`settings.${name}.options.${option}`)} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: CONTROL_RADIUS },
  picker: {
    minHeight: 46,
    paddingHorizontal: 8,
    borderWidth: 0,
    borderRadius: CONTROL_RADIUS,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
  },
  iosWheel: { height: 108, fontSize: 17 },
});
