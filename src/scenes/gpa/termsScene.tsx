import {useNavigation} from '@react-navigation/native';
import {memo, ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../components/banner';
import {TopRowsFirst} from '../../components/afterFirstPaint';
import {Button} from '../../components/button';
import {RowsCard} from '../../components/card';
import {MenuRow} from '../../components/menuRow';
import {useWording} from '../../components/wording';
import {GpaTerm, TERM_LIMIT} from '../../models/gpa';
import {addTerm} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectCourses} from '../../redux/selectors';
import {scaleLabel, termResult} from '../../rules/gpa';
import {Page} from '../shell/page';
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

function TermList(): ReactElement {
  const {t} = useWording();
  const navigation = useNavigation();
  const dispatch = useTrackerDispatch();
  const terms = useTracker(state => state.tables.gpaTerms);
  const rows = terms
    .map(term => <TermRow key={term.id} term={term} />)
    .reverse();
  function add(): void {
    const id = dispatch(
      addTerm(t('gpa.defaultTermName', {number: terms.length + 1})),
    );
    navigation.navigate('GpaTerm', {id});
  }
  return (
    <>
      {terms.length === 0 && (
        <Banner accent="blue" icon="calculator" text={t('gpa.noTerms')} />
      )}
      {terms.length < TERM_LIMIT ? (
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
      <TopRowsFirst count={3}>{rows}</TopRowsFirst>
    </>
  );
}

export function TermsScene(): ReactElement {
  const {t} = useWording();
  return (
    <Page title={t('gpa.calculator')}>
      <WhenLoaded group="gpa">
        <TermList />
      </WhenLoaded>
    </Page>
  );
}
