import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, PAGE_PADDING } from '../constants';
import { usePalette } from '../hooks';
import { IconButton } from './Button';
import { BodyScrollView } from './BodyScrollView';
import { Row } from './Layout';
import { StorageNotices } from './StorageNotices';
import { Heading } from './Typography';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/**
 * A screen's header, scrolling body and fixed footer. `leading` replaces the back button.
 * With `list` (FlatList props) the body is virtualised, and `children` come before its rows.
 */
export function ScreenFrame({
  title,
  leading = <BackButton />,
  actions,
  subheader,
  footer,
  list,
  scrollRef,
  children,
}) {
  const palette = usePalette();
  const barColours = { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <SafeAreaView style={[styles.fill, barColours]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, barColours]}>
          <Row gap={4} style={[styles.centred, styles.headerContent]}>
            {leading}
            <Heading level={1} variant="title" numberOfLines={2} style={styles.fill}>
              {title}
            </Heading>
            {actions}
          </Row>
          {subheader && <View style={styles.centred}>{subheader}</View>}
        </View>
        <StorageNotices />
        <View style={[styles.fill, { backgroundColor: palette.page }]}>
          {list ? (
            <FlatList
              contentContainerStyle={[styles.centred, styles.body]}
              ListHeaderComponent={children ? <>{children}</> : null}
              ListHeaderComponentStyle={styles.listHeader}
              keyboardShouldPersistTaps="handled"
              windowSize={5}
              {...list}
            />
          ) : (
            <BodyScrollView ref={scrollRef} contentStyle={[styles.centred, styles.body]}>
              {children}
            </BodyScrollView>
          )}
        </View>
        {footer && (
          <View style={[styles.footer, barColours]}>
            <Row wraps gap={8} style={[styles.centred, styles.footerContent]}>
              {footer}
            </Row>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  header: { borderBottomWidth: 1 },
  headerContent: { minHeight: 56, paddingHorizontal: 6 },
  body: { padding: PAGE_PADDING, gap: 12 },
  listHeader: { gap: 12 },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
});
