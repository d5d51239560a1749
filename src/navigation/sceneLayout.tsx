import {useIsFocused} from '@react-navigation/native';
import {ReactElement, useDeferredValue} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {WordingProvider} from '../components/wording';
import {useTracker} from '../redux/hooks';
import {selectLanguage} from '../redux/selectors';
import {CrashedScene} from '../scenes/shell/crashGuard';

interface Props {
  children: ReactElement;
}

/** A new language reaches the scene in view first, and those under it a moment later. */
function SceneWording({children}: Props): ReactElement {
  const language = useTracker(selectLanguage);
  const settled = useDeferredValue(language);
  return (
    <WordingProvider language={useIsFocused() ? language : settled}>
      {children}
    </WordingProvider>
  );
}

/** Wraps each scene. One that throws costs only itself. */
export const sceneLayout = ({children}: Props): ReactElement => (
  <SceneWording>
    <ErrorBoundary FallbackComponent={CrashedScene}>{children}</ErrorBoundary>
  </SceneWording>
);
