import {memo, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {SIZE} from '../styles/sizes';
import {themedSheet, useTheme} from '../styles/theme';
import {IconButton} from './button';
import {KeyboardScroll} from './keyboardScroll';
import {Txt} from './txt';
import {useWording} from './wording';

export interface FrameProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  /** A tab's screen: the tab bar already keeps it clear of the home bar. */
  aboveTabs?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** The title wraps, which a native header's cannot. */
const TitleBar = memo(function TitleBar({
  title,
  onBack,
  action,
}: Pick<FrameProps, 'title' | 'onBack' | 'action'>): ReactElement {
  const styles = useStyles();
  const {t} = useWording();
  const {largeText} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      testID="title-bar"
      style={[
        styles.bar,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={[layout.column, styles.barContent]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            ink="text"
            testID="back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Txt
          variant={largeText ? 'label' : onBack ? 'heading' : 'title'}
          role="heading"
          aria-level={1}
          fill
          style={[styles.title, !onBack && styles.indented]}>
          {title}
        </Txt>
        {action}
      </View>
    </View>
  );
});

/** Title bar, safe areas and room for the keyboard. */
export function Frame({
  aboveTabs,
  footer,
  testID,
  children,
  ...bar
}: FrameProps): ReactElement {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      role="main"
      style={styles.page}>
      <TitleBar {...bar} />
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
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

interface BodyProps {
  /** The child that stays at the top while the rest scrolls under it. */
  stickyIndex?: number;
  children: ReactNode;
}

export function ScrollBody({stickyIndex, children}: BodyProps): ReactElement {
  return (
    <KeyboardScroll
      testID="page-scroll"
      // Lets a keyboard scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      stickyHeaderIndices={
        stickyIndex === undefined ? undefined : [stickyIndex]
      }
      contentContainerStyle={[layout.column, layout.pageBody]}>
      {children}
    </KeyboardScroll>
  );
}

/** A footer for a screen's main buttons. */
export function ActionBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return <View style={[layout.column, styles.actions]}>{children}</View>;
}

const useStyles = themedSheet(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  bar: {
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  barContent: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: 4,
  },
  title: {padding: 4},
  indented: {paddingLeft: SIZE.pagePadding - 4},
  actions: {paddingHorizontal: SIZE.pagePadding, paddingVertical: 8, gap: 4},
}));
