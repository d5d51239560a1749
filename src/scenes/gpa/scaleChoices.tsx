import {ReactElement} from 'react';
import {Choices} from '../../components/form/choices';
import {Scale, SCALES} from '../../models/gpa';
import {scaleLabel} from '../../rules/gpa';

interface Props {
  label: string;
  value: Scale;
  onChange: (scale: Scale) => void;
  testPrefix: string;
}

export function ScaleChoices({testPrefix, ...choice}: Props): ReactElement {
  return (
    <Choices
      {...choice}
      choices={SCALES.map(value => ({
        value,
        label: scaleLabel(value),
        testID: `${testPrefix}-${scaleLabel(value)}`,
      }))}
    />
  );
}
