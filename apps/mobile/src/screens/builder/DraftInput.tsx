import { Field, type FieldProps } from '@tracker/ui';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/words';
import { useFieldError, type DraftStore } from './draftStore';

type DraftInputProps = Partial<FieldProps> & {
  store: DraftStore;
  field: 'name' | 'note' | 'rounds' | 'sets' | 'setRest';
};

export function DraftInput({ store, field, ...props }: DraftInputProps) {
  const { t } = useWords();
  const value = useStore(store, ({ draft }) => draft[field] ?? '');
  const error = useFieldError(store, field);
  const label = t(field === 'note' ? 'text.note' : `builder.${field}`);
  return (
    <Field
      ref={store.inputs.register(field)}
      label={label}
      caption={label}
      value={value}
      error={error}
      selectTextOnFocus
      onChangeText={typed => store.edit({ [field]: typed })}
      {...props}
    />
  );
}
