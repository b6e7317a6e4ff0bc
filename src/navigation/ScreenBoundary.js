import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, HeaderLogo, Notice, ScreenFrame } from '../components';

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

/** Replaces a screen that fails to load or render. */
export function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
