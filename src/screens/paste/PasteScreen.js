import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Card, Input, Notice, NoValuesNotice, ScreenFrame, Typography } from '../../components';
import { useReportReader, useServices } from '../../hooks';
import { MAX_REPORT_LENGTH } from '../../parsing';

/** Route params: the `text` that could not be read and its `problem`. Both are optional. */
export function PasteScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const readReport = useReportReader();
  const [text, setText] = useState(params.text ?? '');
  const [problem, setProblem] = useState(params.problem);

  function readText(reportText) {
    const result = readReport(reportText, 'paste');
    Keyboard.dismiss();
    if (result.route) navigation.replace(result.route.name, result.route.params);
    else setProblem(result.problem);
  }

  function changeText(newText) {
    if (newText.length > MAX_REPORT_LENGTH) setProblem('tooLong');
    else setText(newText);
  }

  async function pasteAgain() {
    const newText = (await clipboard.readText()) || text;
    changeText(newText);
    readText(newText);
  }

  return (
    <ScreenFrame
      title={t('caseList.add.paste')}
      footer={
        <Button
          grows
          testID="read-text"
          variant="primary"
          label={t('capture.paste.read')}
          onPress={() => readText(text)}
        />
      }
    >
      {problem === 'empty' && <Notice text={t('capture.paste.empty')} />}
      {problem === 'tooLong' && (
        <Notice
          role="alert"
          tone="danger"
          text={t('capture.paste.tooLong', { maxLength: MAX_REPORT_LENGTH })}
        />
      )}
      {problem === 'noValues' && <NoValuesNotice source="paste" reportText={text} onRetry={pasteAgain} />}
      <Card title={t('capture.paste.field')} icon="clipboard-outline">
        <Input
          multiline
          testID="paste-text"
          aria-label={t('capture.paste.field')}
          autoCapitalize="none"
          value={text}
          onChangeText={changeText}
          style={styles.textBox}
        />
        <Typography variant="small" tone="muted">
          {t('capture.paste.hint')}
        </Typography>
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ textBox: { height: 200, textAlignVertical: 'top' } });
