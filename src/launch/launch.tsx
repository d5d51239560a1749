import {hide as hideSplash} from 'expo-splash-screen';
import {ReactElement, ReactNode, useDeferredValue, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {AfterFirstPaint} from '../components/afterFirstPaint';
import {CookieEraser} from '../scenes/links/cookieEraser';
import {ToastHost} from '../components/toastHost';
import {useWording, WordingProvider} from '../components/wording';
import {describeDocument} from '../managers/documentLanguage';
import {useTracker, useTrackerDispatch} from '../redux/hooks';
import {openStoredData} from '../redux/lifecycle';
import {selectLanguage, selectProfile} from '../redux/selectors';
import {SetupScene} from '../scenes/setup/setupScene';
import {CrashNotice} from '../scenes/shell/crashNotice';
import {UnreadableScene} from '../scenes/shell/unreadable';
import {useBundledFonts} from '../styles/fonts';
import {Navigator} from '../navigation/navigator';

/** The navigator mounts last, so a link or a tap waits until there is data to show. */
function CurrentStage(): ReactElement {
  const {t, language} = useWording();
  const readable = useTracker(state => state.storage.groups.stay === 'ready');
  const onboarded = useTracker(state => selectProfile(state).onboarded);
  useEffect(() => describeDocument(language, t('appName')), [language, t]);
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

/** A change here wakes every scene, hidden or not, so it follows that of the scene in view. */
function AppWording({children}: {children: ReactNode}): ReactElement {
  const language = useDeferredValue(useTracker(selectLanguage));
  return <WordingProvider language={language}>{children}</WordingProvider>;
}

export function Root(): ReactElement | null {
  const loading = useTracker(state => state.storage.groups.stay === 'loading');
  const fontsReady = useBundledFonts();
  if (loading || !fontsReady) {
    return null;
  }
  return (
    <AppWording>
      <ErrorBoundary
        fallbackRender={({resetErrorBoundary}) => (
          <CrashNotice onRetry={resetErrorBoundary} />
        )}>
        <CurrentStage />
      </ErrorBoundary>
      <AfterFirstPaint>
        <RestOfLaunch />
      </AfterFirstPaint>
    </AppWording>
  );
}
