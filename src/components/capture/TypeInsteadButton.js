import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants';
import { Button } from '../Button';

export function TypeInsteadButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button grows label={t('caseList.add.type')} onPress={() => navigation.replace(ROUTE_NAMES.review)} />
  );
}
