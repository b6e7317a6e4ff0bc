import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { ROUTE_NAMES } from '../../../constants';
import { useReportReader, useServices } from '../../../hooks';

export function AddGasButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const readReport = useReportReader();

  async function pasteGas() {
    const text = await clipboard.readText();
    const { route, problem } = readReport(text, 'paste');
    if (route) navigation.navigate(route.name, route.params);
    else navigation.navigate(ROUTE_NAMES.paste, { problem, text: problem === 'noValues' ? text : '' });
  }

  return (
    <>
      <Button
        grows
        testID="add-scan"
        icon="camera-outline"
        label={t('caseList.add.scan')}
        onPress={() => navigation.navigate(ROUTE_NAMES.scan)}
      />
      <Button
        grows
        testID="add-paste"
        icon="clipboard-outline"
        label={t('caseList.add.paste')}
        onPress={pasteGas}
      />
      <Button
        grows
        testID="add-type"
        variant="primary"
        icon="keypad-outline"
        label={t('caseList.add.type')}
        onPress={() => navigation.navigate(ROUTE_NAMES.review)}
      />
    </>
  );
}
