import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';

/** A new value reaches the scene in view at once, and a hidden one after that has been painted. */
export function useLateIfHidden<Value>(value: Value): Value {
  const late = useDeferredValue(value);
  return useIsFocused() ? value : late;
}
