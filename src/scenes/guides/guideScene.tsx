import {ReactElement} from 'react';
import {Card} from '../../components/card';
import {Disclaimer} from '../../components/disclaimer';
import {MarkdownText} from './markdownText';
import {useWording} from '../../components/wording';
import {SceneProps} from '../../navigation/routes';
import {bundledGuides} from '../../repositories/content';
import {NotFound} from '../shell/notFound';
import {Page} from '../shell/page';

export function GuideScene({route}: SceneProps<'Guide'>): ReactElement {
  const {t, pick} = useWording();
  const guide = bundledGuides().find(({id}) => id === route.params.id);
  return (
    <Page title={guide ? pick(guide.title) : t('guides.title')}>
      {guide ? (
        <Card testID="guide-body">
          <MarkdownText source={pick(guide.body)} />
        </Card>
      ) : (
        <NotFound />
      )}
      <Disclaimer />
    </Page>
  );
}
