import {ReactElement} from 'react';
import {TopRowsFirst} from '../../components/afterFirstPaint';
import {RowsCard, SectionHeading} from '../../components/card';
import {MenuRow} from '../../components/menuRow';
import {useWording} from '../../components/wording';
import {Link, LINK_CATEGORIES} from '../../models/link';
import {SceneProps} from '../../navigation/routes';
import {bundledLinks} from '../../repositories/content';
import {Page} from '../shell/page';

function LinkGroup({
  category,
  onOpen,
}: {
  category: Link['category'];
  onOpen: (id: string) => void;
}): ReactElement {
  const {t, pick} = useWording();
  const links = bundledLinks().filter(link => link.category === category);
  return (
    <>
      <SectionHeading title={t(`links.categories.${category}`)} />
      <RowsCard>
        {links.map(({id, title, description}) => (
          <MenuRow
            key={id}
            testID={`link-${id}`}
            title={pick(title)}
            note={pick(description)}
            onPress={() => onOpen(id)}
          />
        ))}
      </RowsCard>
    </>
  );
}

export function LinksScene({navigation}: SceneProps<'Links'>): ReactElement {
  const {t} = useWording();
  const groups = LINK_CATEGORIES.map(category => (
    <LinkGroup
      key={category}
      category={category}
      onOpen={id => navigation.navigate('Link', {id})}
    />
  ));
  return (
    <Page title={t('links.title')}>
      <TopRowsFirst count={1}>{groups}</TopRowsFirst>
    </Page>
  );
}
