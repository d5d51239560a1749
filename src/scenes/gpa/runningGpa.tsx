import {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionBar} from '../../components/actionBar';
import {useAnnouncement} from '../../components/announcement';
import {Tinted} from '../../components/banner';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {TermResult} from '../../rules/gpa';
import {layout} from '../../styles/layout';

export function RunningGpa({
  gpa,
  credits,
  invalid,
  unfinished,
}: TermResult): ReactElement {
  const {t} = useWording();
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
