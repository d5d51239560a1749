import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {Button} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {useWording} from '../../components/wording';

/** Applied is not granted: only a new date moves the countdown. */
export function NewExpiryOffer({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useWording();
  const navigation = useNavigation();
  return (
    <Dialog
      title={t('procedures.extendedTitle')}
      text={t('procedures.extendedText')}
      closeLabel={t('common.notNow')}
      onClose={onClose}>
      <Button
        testID="enter-new-expiry"
        label={t('procedures.enterExpiry')}
        onPress={() => {
          onClose();
          navigation.navigate('Stay');
        }}
      />
    </Dialog>
  );
}
