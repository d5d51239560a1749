import {useNavigation} from '@react-navigation/native';
import {memo, ReactElement} from 'react';
import {FlatList, ListRenderItem, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../components/banner';
import {useAfterFirstPaint} from '../../components/afterFirstPaint';
import {Button} from '../../components/button';
import {RowsCard} from '../../components/card';
import {Frame} from '../../components/frame';
import {MenuRow} from '../../components/menuRow';
import {useWording} from '../../components/wording';
import {GpaTerm, TERM_LIMIT} from '../../models/gpa';
import {useLateIfHidden} from '../../navigation/lateIfHidden';
import {SceneProps} from '../../navigation/routes';
import {addTerm} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectCourses} from '../../redux/selectors';
import {scaleLabel, termResult} from '../../rules/gpa';
import {layout} from '../../styles/layout';
import {StorageNotices} from '../shell/storageNotices';
import {WhenLoaded} from '../shell/unreadable';

const TermRow = memo(function TermRow({term}: {term: GpaTerm}): ReactElement {
  const {t} = useWording();
  const navigation = useNavigation();
  const courses = useTracker(
    state => selectCourses(state, term.id),
    shallowEqual,
  );
  const {gpa} = termResult(courses, term.scale);
  return (
    <RowsCard>
      <MenuRow
        testID={`term-${term.id}`}
        title={term.name.trim() || t('gpa.unnamedTerm')}
        note={`${gpa ?? '—'} / ${scaleLabel(term.scale)} · ${t('gpa.courseCount', {count: courses.length})}`}
        onPress={() => navigation.navigate('GpaTerm', {id: term.id})}
      />
    </RowsCard>
  );
});

function ListTop({count}: {count: number}): ReactElement {
  const {t} = useWording();
  const navigation = useNavigation();
  const dispatch = useTrackerDispatch();
  function add(): void {
    const id = dispatch(addTerm(t('gpa.defaultTermName', {number: count + 1})));
    navigation.navigate('GpaTerm', {id});
  }
  return (
    <View style={layout.stack}>
      <StorageNotices />
      <WhenLoaded group="gpa">
        {count === 0 && (
          <Banner accent="blue" icon="calculator" text={t('gpa.noTerms')} />
        )}
        {count < TERM_LIMIT ? (
          <Button
            testID="add-term"
            icon="plus"
            label={t('gpa.addTerm')}
            onPress={add}
          />
        ) : (
          <Banner
            accent="prepare"
            icon="alert"
            text={t('gpa.termLimit', {limit: TERM_LIMIT})}
          />
        )}
      </WhenLoaded>
    </View>
  );
}

const renderTerm: ListRenderItem<GpaTerm> = ({item}) => <TermRow term={item} />;

const TermList = memo(function TermList({
  terms,
}: {
  terms: GpaTerm[];
}): ReactElement {
  const newestFirst = [...terms].reverse();
  return (
    <FlatList
      testID="page-scroll"
      data={useAfterFirstPaint() ? newestFirst : newestFirst.slice(0, 2)}
      renderItem={renderTerm}
      windowSize={3}
      ListHeaderComponent={<ListTop count={terms.length} />}
      contentContainerStyle={[layout.column, layout.pageBody]}
    />
  );
});

export function TermsScene({navigation}: SceneProps<'GpaTerms'>): ReactElement {
  const {t} = useWording();
  const terms = useLateIfHidden(useTracker(state => state.tables.gpaTerms));
  return (
    <Frame title={t('gpa.calculator')} onBack={navigation.goBack}>
      <TermList terms={terms} />
    </Frame>
  );
}
