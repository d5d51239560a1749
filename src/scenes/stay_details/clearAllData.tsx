import {ReactElement, useState} from 'react';
import {ConfirmButton} from '../../components/confirmButton';
import {CookieEraser} from '../../components/pageViewer';
import {useWording} from '../../components/wording';
import {clearAllData} from '../../redux/editTasks';
import {useTrackerDispatch} from '../../redux/hooks';

export function ClearAllData({
  onCleared,
}: {
  onCleared: () => void;
}): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const [confirmed, setConfirmed] = useState(false);
  async function clear(): Promise<void> {
    setConfirmed(true);
    if (await dispatch(clearAllData())) {
      onCleared();
    }
  }
  return (
    <>
      <ConfirmButton
        testID="clear-data"
        confirmTestID="confirm-clear"
        label={t('stay.clear')}
        question={t('stay.clearTitle')}
        consequence={t('stay.clearText')}
        onConfirm={clear}
      />
      {confirmed && <CookieEraser />}
    </>
  );
}
