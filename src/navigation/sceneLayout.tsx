import {useIsFocused} from '@react-navigation/native';
import {ReactElement, useDeferredValue, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ShownContext} from '../components/afterFirstPaint';
import {WordingProvider} from '../components/wording';
import {useTracker} from '../redux/hooks';
import {selectLanguage} from '../redux/selectors';
import {CrashedScene} from '../scenes/shell/crashNotice';
import {useLateIfHidden} from './lateIfHidden';

interface Props {
  children: ReactElement;
}

function SceneWording({children}: Props): ReactElement {
  const language = useLateIfHidden(useTracker(selectLanguage));
  return <WordingProvider language={language}>{children}</WordingProvider>;
}

/** Of a scene not yet shown only the top is drawn, in the background, where it holds up no tap. */
function DrawnAhead({children}: Props): ReactElement {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) {
    setShown(true);
  }
  const drawn = useDeferredValue(true, shown);
  return (
    <ShownContext value={shown}>{(shown || drawn) && children}</ShownContext>
  );
}

/** Wraps each scene. One that throws costs only itself. */
export const sceneLayout = ({children}: Props): ReactElement => (
  <SceneWording>
    <ErrorBoundary FallbackComponent={CrashedScene}>
      <DrawnAhead>{children}</DrawnAhead>
    </ErrorBoundary>
  </SceneWording>
);
