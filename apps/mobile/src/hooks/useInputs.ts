import { useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import { focusField } from '@/device/keyboard';

export type Inputs = ReturnType<typeof useInputs>;

/** Lets a form focus a field by name, also one that the same update brings on screen. */
export function useInputs() {
  const [request, setRequest] = useState<{ field?: string }>({});
  const [inputs] = useState(() => {
    const mounted = new Map<string | undefined, TextInput | null>();
    return {
      mounted,
      register: (field: string) => (input: TextInput | null) => void mounted.set(field, input),
      focus: (field: string | undefined) => setRequest({ field }),
    };
  });
  useEffect(() => {
    const input = inputs.mounted.get(request.field);
    if (input) focusField(input);
  }, [request, inputs]);
  return inputs;
}
