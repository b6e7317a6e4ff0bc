import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../hooks';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { Typography } from './Typography';

/** A modal card, open for as long as it is mounted. */
export function Dialog({ title, icon, closeLabel, onClose, action, children }) {
  const palette = usePalette();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaView style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <Card title={title} icon={icon} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Row wraps>
            <Button grows label={closeLabel} onPress={onClose} />
            {action}
          </Row>
        </Card>
      </SafeAreaView>
    </Modal>
  );
}

/** Asks before an action that cannot be undone. */
export function DestructiveActionDialog({ title, message, actionLabel, cancelLabel, onAction, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      icon="alert-circle-outline"
      closeLabel={cancelLabel ?? t('common.cancel')}
      onClose={onCancel}
      action={<Button grows testID="dialog-action" variant="danger" label={actionLabel} onPress={onAction} />}
    >
      <Typography>{message}</Typography>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  dialog: { width: '100%', maxWidth: 480, maxHeight: '100%' },
  content: { gap: 16 },
});
