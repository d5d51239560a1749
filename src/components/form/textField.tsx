import {ReactElement, useState} from 'react';
import {TextInput} from 'react-native';
import {textStyle} from '../../styles/textStyles';
import {useTheme} from '../../styles/theme';
import {countCharacters} from '../../utils/typedText';
import {useWording} from '../wording';
import {Labelled, LabelledProps, useInputStyles} from './labelled';

// Far beyond any real number, and short enough to store.
const LONGEST_NUMBER = 24;

interface Props extends LabelledProps {
  value: string;
  onChange: (text: string) => void;
  kind?: 'line' | 'number' | 'paragraph';
  autoFocus?: boolean;
  testID?: string;
}

export function TextField({
  value,
  onChange,
  kind = 'line',
  autoFocus,
  testID,
  ...labelled
}: Props): ReactElement {
  const styles = useInputStyles();
  const {palette} = useTheme();
  const {language} = useWording();

  const refused = labelled.error !== undefined;
  return (
    <Labelled {...labelled}>
      <TextInput
        testID={testID}
        aria-label={labelled.label}
        aria-invalid={refused}
        value={value}
        onChangeText={onChange}

        autoFocus={autoFocus}
        autoComplete="off"
        inputMode={kind === 'number' ? 'decimal' : 'text'}
        maxLength={kind === 'number' ? LONGEST_NUMBER : undefined}
        multiline={kind === 'paragraph'}
        returnKeyType={kind === 'paragraph' ? undefined : 'done'}
        style={[
          textStyle('input', language, palette.ink.text),
          styles.box,
          kind === 'paragraph' && styles.multiline,
          refused && styles.refused,
        ]}
      />
    </Labelled>
  );
}

interface LimitedProps extends Omit<Props, 'value' | 'onChange' | 'error'> {
  initialValue: string;
  limit: number;
  /** Called only with text within the limit. Longer text stays in the field, to be cut down. */
  onAccept: (text: string) => void;
}

export function LimitedTextField({
  initialValue,
  limit,
  onAccept,
  ...rest
}: LimitedProps): ReactElement {
  const {t} = useWording();
  const [text, setText] = useState(initialValue);
  const excess = countCharacters(text) - limit;
  return (
    <TextField
      {...rest}
      value={text}
      error={
        excess > 0 ? t('common.tooLong', {limit, count: excess}) : undefined
      }
      onChange={typed => {
        setText(typed);
        if (countCharacters(typed) <= limit) {
          onAccept(typed);
        }
      }}
    />
  );
}
