import {ReactElement, useEffect} from 'react';
import {Linking} from 'react-native';
import {Banner} from '../../components/banner';
import {ScrollBody} from '../../components/frame';
import {PageViewerProps} from './pageViewerProps';
import {useWording} from '../../components/wording';

/** Most sites refuse to be framed, so the page gets a tab of its own. */
export function PageViewer({url}: PageViewerProps): ReactElement {
  const {t} = useWording();
  useEffect(() => {
    void Linking.openURL(url);
  }, [url]);
  return (
    <ScrollBody>
      <Banner accent="blue" icon="open-in-new" text={t('links.openedInTab')} />
    </ScrollBody>
  );
}
