import {hide as hideSplash} from 'expo-splash-screen';
import {ReactElement, useDeferredValue, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {AfterFirstPaint} from '../components/afterFirstPaint';
import {CookieEraser} from '../components/cookieEraser';
import {ToastHost} from '../components/toastHost';
import {useWording, WordingProvider} from '../components/wording';
import {describeDocument} from '../managers/documentLanguage';
import {useTracker, useTrackerDispatch} from '../redux/hooks';
import {openStoredData} from '../redux/lifecycle';
import {selectLanguage, selectProfile} from '../redux/selectors';
import {SetupScene} from '../scenes/setup/setupScene';
import {CrashNotice} from '../scenes/shell/crashGuard';
import {UnreadableScene} from '../scenes/shell/unreadable';
import {useBundledFonts} from '../styles/fonts';
import {Navigator} from './navigator';

/** The navigator mounts last, so a link or a tap waits until there is data to show. */
function CurrentStage(): ReactElement {
  const {t, language} = useWording();
  const readable = useTracker(state => state.storage.groups.stay === 'ready');
  const onboarded = useTracker(state => selectProfile(state).onboarded);
  // This restyles the whole document, so the new wording goes first.
  const settled = useDeferredValue(language);
  const title = useDeferredValue(t('appName'));
  useEffect(() => describeDocument(settled, title), [settled, title]);
  if (!readable) {
    return <UnreadableScene />;
  }
  return onboarded ? <Navigator /> : <SetupScene />;
}

/** What follows the first paint: toasts, reminders and the other tables. */
function RestOfLaunch(): ReactElement {
  const dispatch = useTrackerDispatch();
  const erasures = useTracker(state => state.storage.erasures);
  useEffect(() => {
    hideSplash();
    void dispatch(openStoredData());
  }, [dispatch]);
  return (
    <>
      <ToastHost />
      {erasures > 0 && <CookieEraser key={erasures} />}
    </>
  );
}

export function Root(): ReactElement | null {
  const language = useTracker(selectLanguage);
  const loading = useTracker(state => state.storage.groups.stay === 'loading');
  const fontsReady = useBundledFonts();
  if (loading || !fontsReady) {
    return null;
  }
  return (
    <WordingProvider language={language}>
      <ErrorBoundary
        fallbackRender={({resetErrorBoundary}) => (
          <CrashNotice onRetry={resetErrorBoundary} />
        )}>
        <CurrentStage />
      </ErrorBoundary>
      <AfterFirstPaint>
        <RestOfLaunch />
      </AfterFirstPaint>
    </WordingProvider>
  );
}
