import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useHeaderHeight} from '@react-navigation/elements';
import {ReactElement, ReactNode, use} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {
  KeyboardAwareFlatList,
  KeyboardAwareScrollView,
  KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-aware-scroll-view';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../styles/layout';
import {StorageNotices} from './storageNotices';
import {UndoBar} from './undoBar';

// Between a field and the keyboard: the field's error, and a footer.
const KEYBOARD_CLEARANCE = 120;

interface PageProps {
  /** Stays in view under the content. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

/** The room under a header, clear of the keyboard, the home bar and a notch at the side. */
export function Frame({footer, testID, children}: PageProps): ReactElement {
  const {bottom, left, right} = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      testID={testID}
      style={layout.fill}>
      <View
        testID="page-body"
        style={[
          layout.fill,
          {
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: aboveTabs ? 0 : bottom,
          },
        ]}>
        {children}
        <UndoBar />
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

// The library does nothing in a browser, where a keyboard shrinks the window.
const BROWSER_SCROLLING = {
  // Lets the arrow keys scroll a page that holds only text.
  tabIndex: 0,
  onLayout: () =>
    document
      .querySelector('input:focus, textarea:focus')
      ?.scrollIntoView({block: 'nearest'}),
} as const;

const useScrolling = () =>
  ({
    testID: 'page-scroll',
    keyboardShouldPersistTaps: 'handled',
    enableResetScrollToCoords: false,
    extraHeight: useHeaderHeight() + KEYBOARD_CLEARANCE,
    contentContainerStyle: [layout.column, layout.pageBody],
    ...(Platform.OS === 'web' && BROWSER_SCROLLING),
  }) satisfies KeyboardAwareScrollViewProps;

export function Page({children, ...frame}: PageProps): ReactElement {
  return (
    <Frame {...frame}>
      <KeyboardAwareScrollView {...useScrolling()}>
        <StorageNotices />
        {children}
      </KeyboardAwareScrollView>
    </Frame>
  );
}

interface ListProps<Row> extends PageProps {
  rows: Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  /** About how many rows fill a screen. */
  rowsInView: number;
  afterRows?: ReactNode;
}

/** A page whose children are followed by a long list. */
export function ListPage<Row extends {id: string}>({
  rows,
  renderRow,
  rowsInView,
  afterRows,
  children,
  ...frame
}: ListProps<Row>): ReactElement {
  return (
    <Frame {...frame}>
      <KeyboardAwareFlatList
        {...useScrolling()}
        data={rows}
        renderItem={({item, index}) => renderRow(item, index)}
        initialNumToRender={rowsInView}
        windowSize={5}
        // On Android, clipping a row takes the keyboard from its field.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={layout.stack}>
            <StorageNotices />
            {children}
          </View>
        }
        ListFooterComponent={<View style={layout.stack}>{afterRows}</View>}
      />
    </Frame>
  );
}
