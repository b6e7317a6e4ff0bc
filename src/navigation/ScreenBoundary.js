import { useNavigation } from '@react-navigation/native';
import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, HeaderLogo, Notice, ScreenFrame } from '../components';
import { usePalette } from '../hooks';

function RenderErrorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToStart = () => navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  return (
    <ScreenFrame title={t('common.appName')} leading={<HeaderLogo />}>
      <Notice
        role="alert"
        tone="danger"
        title={t('common.renderError.title')}
        text={t('common.renderError.message')}
      />
      <Button variant="primary" label={t('common.renderError.action')} onPress={returnToStart} />
    </ScreenFrame>
  );
}

function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('common.loading')}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={usePalette().accent} />
    </ScreenFrame>
  );
}

/** Covers a screen while its code loads and when it fails to render. */
export function ScreenBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
