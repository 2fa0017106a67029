import type { Workout } from '@tracker/core/formats/schemas';
import type { FormReading } from '@tracker/core/input/form';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Inputs } from '@/hooks/useInputs';

type Typed = { typed: Readonly<Record<string, string>> };

type State<Draft> = {
  draft: Draft;
  reading: FormReading<Workout>;
  isEdited: boolean;
  wasRefused: boolean;
};

/** What a field needs of a form that makes a workout. */
export type ResultForm = Pick<
  StoreApi<State<Typed>>,
  'getState' | 'getInitialState' | 'subscribe'
> & {
  inputs: Inputs;
  type: (field: string, text: string) => void;
};

type Rules<Draft> = {
  read: (draft: Draft) => FormReading<Workout>;
  withText: (draft: Draft, field: string, text: string) => Draft;
};

/** A store rather than screen state, so that a keystroke renders only the fields that it changes. */
export function createResultForm<Draft extends Typed>(
  fresh: Draft,
  kept: Draft | undefined,
  { read, withText }: Rules<Draft>,
  inputs: Inputs,
) {
  const first = kept ?? fresh;
  const store = createStore<State<Draft>>(() => ({
    draft: first,
    reading: read(first),
    isEdited: kept !== undefined,
    wasRefused: false,
  }));

  function edit(change: (draft: Draft) => Draft) {
    const draft = change(store.getState().draft);
    store.setState({ draft, reading: read(draft), isEdited: true });
  }

  return {
    ...store,
    inputs,
    edit,
    type: (field: string, text: string) => edit(draft => withText(draft, field, text)),
    /** The workout; or else the first field with a problem, which takes the focus. */
    submit(): { workout?: Workout; refusedField?: string } {
      const { value, problems = {} } = store.getState().reading;
      if (value) return { workout: value };
      const [refusedField] = Object.keys(problems);
      store.setState({ wasRefused: true });
      inputs.focus(refusedField);
      return { refusedField };
    },
  };
}

/** A part of the workout as it would be saved. */
export function usePreview<Part>(store: ResultForm, select: (workout: Workout) => Part): Part {
  return useStore(store, ({ reading }) => select(reading.preview));
}
