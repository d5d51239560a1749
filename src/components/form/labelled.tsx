import {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {SIZE} from '../../styles/sizes';
import {themedSheet} from '../../styles/theme';
import {LiveRegion} from '../liveRegion';
import {Txt} from '../txt';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** An input with its label above and its error below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & {children: ReactNode}): ReactElement {
  return (
    <View style={layout.tightStack}>
      <Txt variant="label">{label}</Txt>
      {hint !== undefined && (
        <Txt variant="caption" ink="muted">
          {hint}
        </Txt>
      )}
      {children}
      <LiveRegion spoken={error}>
        {error !== undefined && (
          <Txt variant="caption" ink="urgent" role="alert">
            {error}
          </Txt>
        )}
      </LiveRegion>
    </View>
  );
}

export const useInputStyles = themedSheet(palette => ({
  box: {
    minHeight: SIZE.target,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: SIZE.radius,
    backgroundColor: palette.card,
    paddingHorizontal: 12,
  },
  refused: {borderColor: palette.ink.urgent},
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingVertical: 10,
    textAlignVertical: 'top',
  },
}));
