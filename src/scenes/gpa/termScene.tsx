import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../components/banner';
import {TopRowsFirst} from '../../components/afterFirstPaint';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {ConfirmButton} from '../../components/confirmButton';
import {LimitedTextField} from '../../components/form/textField';
import {useWording} from '../../components/wording';
import {COURSE_LIMIT, GpaTerm, NAME_LIMIT} from '../../models/gpa';
import {SceneProps} from '../../navigation/routes';
import {addCourse} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {tableEdits} from '../../redux/reducers/tablesSlice';
import {selectCourses} from '../../redux/selectors';
import {NotFound} from '../shell/notFound';
import {Page} from '../shell/page';
import {WhenLoaded} from '../shell/unreadable';
import {CourseCard} from './courseCard';
import {RunningGpa} from './runningGpa';
import {ScaleChoices} from './scaleChoices';

function CourseList({term}: {term: GpaTerm}): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const courses = useTracker(
    state => selectCourses(state, term.id),
    shallowEqual,
  );
  const cards = courses.map((course, index) => (
    <CourseCard
      key={course.id}
      course={course}
      number={index + 1}
      scale={term.scale}
    />
  ));
  return (
    <>
      <TopRowsFirst count={1}>{cards}</TopRowsFirst>
      {courses.length < COURSE_LIMIT ? (
        <Button
          kind="secondary"
          testID="add-course"
          icon="plus"
          label={t('gpa.addCourse')}
          onPress={() => dispatch(addCourse(term.id))}
        />
      ) : (
        <Banner
          accent="prepare"
          icon="alert"
          text={t('gpa.courseLimit', {limit: COURSE_LIMIT})}
        />
      )}
    </>
  );
}

function TermEditor({term}: {term: GpaTerm}): ReactElement {
  const {t} = useWording();
  const navigation = useNavigation();
  const dispatch = useTrackerDispatch();
  const {id} = term;
  return (
    <>
      <Card>
        <LimitedTextField
          testID="term-name"
          label={t('gpa.termName')}
          limit={NAME_LIMIT}
          initialValue={term.name}
          onAccept={name => dispatch(tableEdits.termEdited({id, name}))}
        />
        <ScaleChoices
          testPrefix="term-scale"
          label={t('gpa.scale')}
          value={term.scale}
          onChange={scale => dispatch(tableEdits.termEdited({id, scale}))}
        />
      </Card>
      <CourseList term={term} />
      <ConfirmButton
        testID="delete-term"
        confirmTestID="confirm-delete-term"
        label={t('gpa.deleteTerm')}
        question={t('gpa.deleteTermTitle')}
        consequence={t('gpa.deleteTermText')}
        onConfirm={() => {
          navigation.goBack();
          dispatch(tableEdits.termDeleted(id));
        }}
      />
    </>
  );
}

export function TermScene({route}: SceneProps<'GpaTerm'>): ReactElement {
  const {t} = useWording();
  const term = useTracker(state =>
    state.tables.gpaTerms.find(({id}) => id === route.params.id),
  );
  return (
    <Page
      title={t('gpa.calculator')}
      footer={term && <RunningGpa term={term} />}>
      <WhenLoaded group="gpa">
        {term ? <TermEditor key={term.id} term={term} /> : <NotFound />}
      </WhenLoaded>
    </Page>
  );
}
