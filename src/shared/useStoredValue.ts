import { useCallback, useEffect, useState } from 'react';
import { useServices } from './services';

/**
 * Keeps a preference in key-value storage. The value is undefined while it is
 * being read, and null when none is stored.
 */
export function useStoredValue<Value extends string>(
  key: string,
): [Value | null | undefined, (value: Value) => void] {
  const { keyValueStorage } = useServices();
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    keyValueStorage.getItem(key).then(
      text => setValue(text as Value | null),
      () => setValue(null),
    );
  }, [key, keyValueStorage]);

  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      void keyValueStorage.setItem(key, nextValue);
    },
    [key, keyValueStorage],
  );

  return [value, storeValue];
}
