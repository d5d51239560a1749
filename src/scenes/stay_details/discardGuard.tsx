import {
  NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {ReactNode, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {useWording} from '../../components/wording';
import {StayDetails} from '../../models/profile';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails} from '../../redux/selectors';

/** Asks before edits are left unsaved. */
export function DiscardGuard(): ReactNode {
  const {t} = useWording();
  const navigation = useNavigation();
  const {values} = useFormikContext<StayDetails>();
  const edited = useTracker(
    state => !shallowEqual(selectStayDetails(state), values),
  );
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  usePreventRemove(edited, ({data}) => setHeldExit(data.action));
  return (
    heldExit && (
      <Dialog
        title={t('stay.discardTitle')}
        closeLabel={t('stay.keepEditing')}
        onClose={() => setHeldExit(null)}>
        <Button
          kind="destructive"
          testID="discard-changes"
          label={t('stay.discard')}
          onPress={() => navigation.dispatch(heldExit)}
        />
      </Dialog>
    )
  );
}
