import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, Card, Notice, Progress, ScreenFrame, Typography, withStoredCase } from '../../components';
import { CONTROL_RADIUS } from '../../constants';
import { createSlides } from '../../explanation/slides';
import { useActivity, useAnalysisResult, useLanguage, usePalette, useServices } from '../../hooks';
import { SlideCanvas } from './components/SlideCanvas';
import { useSlideImages } from './hooks/useSlideImages';
import { SLIDE_PIXELS } from './slideSize';

export const SlidesScreen = withStoredCase(function SlidesScreen({ gasCase }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguage();
  const { sharing } = useServices();
  const track = useActivity((activity) => activity.track);
  const result = useAnalysisResult(gasCase);
  const slides = useMemo(() => createSlides(result, language), [result, language]);
  const { images, elapsedMs, isComplete, hasFailed, pendingIndex, capturePendingSlide, retryCapture } =
    useSlideImages(slides.length);
  const [shareStatus, setShareStatus] = useState('idle');

  async function shareSlides(format, shareFiles) {
    setShareStatus('sharing');
    try {
      await shareFiles(images);
      track('export_done', { format, exportMs: elapsedMs });
      setShareStatus('idle');
    } catch {
      setShareStatus('failed');
    }
  }

  const isDisabled = !isComplete || shareStatus === 'sharing';
  const footer = (
    <>
      {sharing.canSharePdf && (
        <Button
          grows
          testID="share-pdf"
          label={t('slides.sharePdf')}
          disabled={isDisabled}
          onPress={() => shareSlides('pdf', sharing.sharePdf)}
        />
      )}
      <Button
        grows
        testID="share-images"
        variant="primary"
        icon="share-outline"
        label={t('slides.shareImages')}
        disabled={isDisabled}
        onPress={() => shareSlides('images', sharing.shareImages)}
      />
    </>
  );

  return (
    <ScreenFrame title={t('slides.title')} footer={footer}>
      {shareStatus === 'failed' && <Notice role="alert" tone="danger" text={t('slides.shareFailed')} />}
      {hasFailed && (
        <Notice role="alert" tone="danger" text={t('slides.captureFailed')}>
          <Button label={t('common.retry')} onPress={retryCapture} />
        </Notice>
      )}
      {pendingIndex !== null && (
        <Card>
          <Progress
            label={t('slides.progress', { number: pendingIndex + 1, total: slides.length })}
            fraction={pendingIndex / slides.length}
          />
          <SlideCanvas key={pendingIndex} slide={slides[pendingIndex]} onFit={capturePendingSlide} />
        </Card>
      )}
      {isComplete && <Typography tone="muted">{t('slides.ready', { total: slides.length })}</Typography>}
      {images.map((image, index) => (
        <Image
          key={index}
          accessible
          aria-label={`${slides[index].caption}. ${slides[index].title}`}
          source={{ uri: `data:image/png;base64,${image}` }}
          style={[styles.preview, { borderColor: palette.outline }]}
        />
      ))}
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: SLIDE_PIXELS.width / SLIDE_PIXELS.height,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
