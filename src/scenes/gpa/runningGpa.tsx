import {ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAnnouncement} from '../../components/announcement';
import {Tinted} from '../../components/banner';
import {ActionBar} from '../../components/frame';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {GpaTerm} from '../../models/gpa';
import {useTracker} from '../../redux/hooks';
import {selectCourses} from '../../redux/selectors';
import {termResult} from '../../rules/gpa';
import {layout} from '../../styles/layout';

export function RunningGpa({term}: {term: GpaTerm}): ReactElement {
  const {t} = useWording();
  const courses = useTracker(
    state => selectCourses(state, term.id),
    shallowEqual,
  );
  const {gpa, credits, invalid, unfinished} = termResult(courses, term.scale);
  const accent = invalid ? 'urgent' : 'blue';
  useAnnouncement(gpa === null ? undefined : `${t('gpa.gpa')} ${gpa}`);
  return (
    <ActionBar>
      <Tinted accent={accent} aria-live="polite" style={layout.row}>
        <View style={layout.fill}>
          <Txt variant="row">{t('gpa.gpa')}</Txt>
          <Txt variant="caption">
            {invalid
              ? t('gpa.fixRows')
              : t('gpa.creditCount', {count: credits})}
          </Txt>
          {!invalid && unfinished > 0 && (
            <Txt variant="caption">
              {t('gpa.unfinished', {count: unfinished})}
            </Txt>
          )}
        </View>
        <Txt testID="term-gpa" variant="title" ink={accent}>
          {gpa ?? '—'}
        </Txt>
      </Tinted>
    </ActionBar>
  );
}
