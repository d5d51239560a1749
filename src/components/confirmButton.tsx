import {ReactElement, useState} from 'react';
import {Button} from './button';
import {Dialog} from './dialog';
import {IconName} from './icon';

interface Props {
  label: string;
  icon?: IconName;
  question: string;
  consequence: string;
  onConfirm: () => void;
  testID: string;
  confirmTestID: string;
}

/** A destructive button that asks first. */
export function ConfirmButton({
  label,
  icon = 'delete-outline',
  question,
  consequence,
  onConfirm,
  testID,
  confirmTestID,
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="destructive"
        icon={icon}
        testID={testID}
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={question}
          text={consequence}
          onClose={() => setAsking(false)}>
          <Button
            kind="destructive"
            icon={icon}
            testID={confirmTestID}
            label={label}
            onPress={() => {
              setAsking(false);
              onConfirm();
            }}
          />
        </Dialog>
      )}
    </>
  );
}
