import {memo, ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {Dialog} from '../../components/dialog';
import {Choices} from '../../components/form/choices';
import {LimitedTextField, TextField} from '../../components/form/textField';
import {useWording} from '../../components/wording';
import {CREDIT_RANGE, GpaCourse, NAME_LIMIT, Scale} from '../../models/gpa';
import {gradeCourse} from '../../redux/editTasks';
import {useTrackerDispatch} from '../../redux/hooks';
import {tableEdits} from '../../redux/reducers/tablesSlice';
import {
  enterCredits,
  enterGrade,
  hasBadCredits,
  hasBadGrade,
  letterGrades,
  scaleLabel,
} from '../../rules/gpa';
import {layout} from '../../styles/layout';
import {useTheme} from '../../styles/theme';

function LetterPicker({
  scale,
  onPick,
}: {
  scale: Scale;
  onPick: (points: string) => void;
}): ReactElement {
  const {t} = useWording();
  const [open, setOpen] = useState(false);
  return (
    <View style={layout.grow}>
      <Button
        kind="secondary"
        testID="pick-letter"
        label={t('gpa.pickLetter')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('gpa.pickLetter')} onClose={() => setOpen(false)}>
          <Choices
            look="grid"
            label={t('gpa.onScale', {scale: scaleLabel(scale)})}
            hint={t('gpa.letterHint')}
            value={null}
            choices={letterGrades(scale).map(({letter, points}) => ({
              value: letter,
              label: `${letter} (${points.toFixed(1)})`,
              testID: `letter-${letter}`,
            }))}
            onChange={letter => {
              setOpen(false);
              onPick(enterGrade(letter, scale).gradePoint?.toFixed(1) ?? '');
            }}
          />
        </Dialog>
      )}
    </View>
  );
}

interface Props {
  course: GpaCourse;
  number: number;
  scale: Scale;
}

// Without memo, a keystroke redraws every card in the term.
export const CourseCard = memo(function CourseCard({
  course,
  number,
  scale,
}: Props): ReactElement {
  const {t} = useWording();
  const {largeText} = useTheme();
  const dispatch = useTrackerDispatch();
  // As typed: "3," must not turn into "3" under the student's thumb.
  const [credits, setCredits] = useState(
    course.refusedCredits ?? String(course.credits ?? ''),
  );
  const storedGrade = course.refusedGrade ?? String(course.gradePoint ?? '');
  const [typedGrade, setTypedGrade] = useState(storedGrade);
  // A letter may be worth something else on a new scale, so it gives way to the point that counts.
  const grade =
    enterGrade(typedGrade, scale).gradePoint === course.gradePoint
      ? typedGrade
      : storedGrade;
  const edit = (changes: Partial<GpaCourse>) =>
    dispatch(tableEdits.courseEdited({...changes, id: course.id}));

  function changeGrade(typed: string): void {
    setTypedGrade(typed);
    dispatch(gradeCourse(course, typed));
  }

  return (
    <Card testID={`course-${number}`}>
      <LimitedTextField
        testID="course-name"
        label={t('gpa.courseName', {number})}
        limit={NAME_LIMIT}
        initialValue={course.name}
        onAccept={name => edit({name})}
      />
      <View style={largeText ? layout.stack : layout.topRow}>
        <View style={!largeText && layout.fill}>
          <TextField
            kind="number"
            testID="course-credits"
            label={t('gpa.credits')}
            value={credits}
            error={
              hasBadCredits(course)
                ? t('gpa.creditRange', CREDIT_RANGE)
                : undefined
            }
            onChange={typed => {
              setCredits(typed);
              edit(enterCredits(typed));
            }}
          />
        </View>
        <View style={!largeText && layout.fill}>
          <TextField
            kind="number"
            testID="course-grade"
            label={t('gpa.gradePoint')}
            value={grade}
            error={
              hasBadGrade(course, scale)
                ? t('gpa.gradeRange', {max: scaleLabel(scale)})
                : undefined
            }
            onChange={changeGrade}
          />
        </View>
      </View>
      <View style={layout.wrapRow}>
        <LetterPicker scale={scale} onPick={changeGrade} />
        <IconButton
          testID="delete-course"
          icon="delete-outline"
          ink="urgent"
          label={t('gpa.deleteCourse', {number})}
          onPress={() => dispatch(tableEdits.courseDeleted(course.id))}
        />
      </View>
    </Card>
  );
});
