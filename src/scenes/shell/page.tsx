import {useNavigation} from '@react-navigation/native';
import {Children, ReactElement} from 'react';
import {Frame, FrameProps, ScrollBody} from '../../components/frame';
import {StorageNotices} from './storageNotices';

interface Props extends Omit<FrameProps, 'onBack'> {
  /** Index among the children of the one that stays at the top. */
  stickyIndex?: number;
}

/** A scrolling screen inside the navigator. */
export function Page({children, stickyIndex, ...frame}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Frame {...frame} onBack={frame.aboveTabs ? undefined : navigation.goBack}>
      <ScrollBody
        stickyIndex={stickyIndex === undefined ? undefined : stickyIndex + 1}>
        {[<StorageNotices key="notices" />, ...Children.toArray(children)]}
      </ScrollBody>
    </Frame>
  );
}
