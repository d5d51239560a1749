import {ReactElement} from 'react';
import {Txt} from './txt';
import {useWording} from './wording';

export function Disclaimer(): ReactElement {
  const {t} = useWording();
  return (
    <Txt testID="disclaimer" variant="caption" ink="muted">
      {t('common.disclaimer')}
    </Txt>
  );
}
