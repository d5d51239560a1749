import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {FallbackProps} from 'react-error-boundary';
import {Banner} from '../../components/banner';
import {Button} from '../../components/button';
import {Frame, ScrollBody} from '../../components/frame';
import {useWording} from '../../components/wording';

export function CrashNotice({
  onRetry,
  onBack,
}: {
  onRetry: () => void;
  onBack?: () => void;
}): ReactElement {
  const {t} = useWording();
  return (
    <Frame title={t('appName')} onBack={onBack} testID="crash-notice">
      <ScrollBody>
        <Banner
          accent="urgent"
          icon="alert-circle"
          title={t('crash.title')}
          text={t('crash.text')}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
        {onBack && (
          <Button kind="secondary" label={t('common.back')} onPress={onBack} />
        )}
      </ScrollBody>
    </Frame>
  );
}

export function CrashedScene({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <CrashNotice
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    />
  );
}
