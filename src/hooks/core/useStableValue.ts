import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns `value`, a small JSON value, with an identity that changes only when its content does. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) setPreviousValue(stableValue);
  return stableValue;
}
