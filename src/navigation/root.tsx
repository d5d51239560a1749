import {ReactElement, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ToastHost} from '../components/toastHost';
import {useWording, WordingProvider} from '../components/wording';
import {describeDocument} from '../managers/documentLanguage';
import {useTracker} from '../redux/hooks';
import {selectLanguage, selectProfile} from '../redux/selectors';
import {SetupScene} from '../scenes/setup/setupScene';
import {CrashNotice} from '../scenes/shell/crashGuard';
import {UnreadableScene} from '../scenes/shell/unreadable';
import {useBundledFonts} from '../styles/fonts';
import {Navigator} from './navigator';

/** The navigator mounts last, so a link or a tap waits until there is data to show. */
function CurrentStage(): ReactElement | null {
  const {t, language} = useWording();
  const fontsReady = useBundledFonts();
  const stay = useTracker(state => state.storage.groups.stay);
  const onboarded = useTracker(state => selectProfile(state).onboarded);
  useEffect(() => describeDocument(language, t('appName')), [language, t]);
  if (!fontsReady || stay === 'loading') {
    return null;
  }
  if (stay === 'unreadable') {
    return <UnreadableScene />;
  }
  return onboarded ? <Navigator /> : <SetupScene />;
}

export function Root(): ReactElement {
  return (
    <WordingProvider language={useTracker(selectLanguage)}>
      <ErrorBoundary
        fallbackRender={({resetErrorBoundary}) => (
          <CrashNotice onRetry={resetErrorBoundary} />
        )}>
        <CurrentStage />
      </ErrorBoundary>
      <ToastHost />
    </WordingProvider>
  );
}
