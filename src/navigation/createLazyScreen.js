import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScreenFrame } from '../components';
import { usePalette } from '../hooks';

function LoadingScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScreenFrame title={t('common.loading')}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.accent} />
    </ScreenFrame>
  );
}

/**
 * Returns a screen that renders the export `screenName` of `importModule()`.
 * React.lazy is not used, because React shows a Suspense fallback for at least 300 ms.
 */
export function createLazyScreen(screenName, importModule) {
  return function LazyScreen(screenProps) {
    const { showBoundary } = useErrorBoundary();
    const [screenModule, setScreenModule] = useState(null);
    useEffect(() => {
      importModule().then(setScreenModule, showBoundary);
    }, [showBoundary]);
    const Screen = screenModule ? screenModule[screenName] : LoadingScreen;
    return <Screen {...screenProps} />;
  };
}
