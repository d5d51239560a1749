import {createContext, ReactElement, use, useCallback, useRef} from 'react';
import {ScrollView, ScrollViewProps, View} from 'react-native';
import {layout} from '../styles/layout';

const CLEARANCE = 24;

const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => undefined,
);

/** A field reports itself here when it gains focus, and null when it loses it. */
export const useFocusReport = (): ((field: View | null) => void) =>
  use(FocusedFieldContext);

/** Keeps the field being typed in, and its error, in view when the keyboard takes room. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  const viewport = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const focused = useRef<View | null>(null);
  const offset = useRef(0);

  const reveal = useCallback((onlyIfInView: boolean) => {
    focused.current?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      viewport.current?.measureInWindow((_left, top, _across, height) => {
        const hidden = Math.min(
          fieldTop + fieldHeight + CLEARANCE - (top + height),
          fieldTop - top,
        );
        if (hidden > 0 && (!onlyIfInView || fieldTop < top + height)) {
          scroller.current?.scrollTo({
            y: offset.current + hidden,
            animated: false,
          });
        }
      }),
    );
  }, []);

  const reportFocus = useCallback((field: View | null) => {
    focused.current = field;
  }, []);

  return (
    <FocusedFieldContext value={reportFocus}>
      <View
        ref={viewport}
        collapsable={false}
        onLayout={() => reveal(false)}
        style={layout.fill}>
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={event => {
            offset.current = event.nativeEvent.contentOffset.y;
          }}
          // A field that the student has scrolled away from must not pull the page back.
          onContentSizeChange={() => reveal(true)}
          {...props}
        />
      </View>
    </FocusedFieldContext>
  );
}
