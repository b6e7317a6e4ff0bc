import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, HeaderLogo, Heading, IconButton, Row, ScreenFrame } from '../../components';
import { ROUTE_NAMES, SECONDARY_DESTINATIONS } from '../../constants';
import { useCaseGroups, useHasRail } from '../../hooks';
import { sortByLastEdit } from '../../store';
import { AddGasButtons } from './components/AddGasButtons';
import { DeletableItem } from './components/DeletableItem';
import { EmptyCaseList } from './components/EmptyCaseList';
import { UnsentReportNotice } from './components/UnsentReportNotice';

const renderItem = ({ item }) => <DeletableItem item={item} />;

export function CaseListScreen({ navigation }) {
  const { t } = useTranslation();
  const hasRail = useHasRail();
  // Deferred, because this screen is covered while a gas is saved and must not delay its Analysis.
  const groups = useDeferredValue(useCaseGroups());
  const items = useMemo(() => sortByLastEdit([...groups.series, ...groups.singleCases]), [groups]);

  const destinationButtons = SECONDARY_DESTINATIONS.map(({ key, icon }) => (
    <IconButton
      key={key}
      icon={icon}
      label={t(`common.destinations.${key}`)}
      onPress={() => navigation.navigate(ROUTE_NAMES[key])}
    />
  ));
  const examplesLink = (
    <Button
      testID="open-examples"
      variant="link"
      icon="school-outline"
      label={t('examples.title')}
      onPress={() => navigation.navigate(ROUTE_NAMES.examples)}
    />
  );

  return (
    <ScreenFrame
      title={t('common.appName')}
      leading={hasRail ? <View style={styles.titleIndent} /> : <HeaderLogo />}
      actions={!hasRail && destinationButtons}
      footer={<AddGasButtons />}
      list={{ data: items, renderItem }}
    >
      <UnsentReportNotice />
      {items.length === 0 ? (
        <EmptyCaseList>{examplesLink}</EmptyCaseList>
      ) : (
        <Row wraps style={styles.listHeading}>
          <Heading>{t('common.destinations.caseList')}</Heading>
          {examplesLink}
        </Row>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleIndent: { width: 4 },
  listHeading: { justifyContent: 'space-between' },
});
