import type { SavedBuilder, SavedCorrection, SavedEntry } from '@tracker/core/formats/draftSchemas';
import type { Format } from '@tracker/core/formats/format';
import { FORMATS } from '@tracker/core/formats/records';
import { createTable, type Storage } from './table';

export type FormContents = {
  builder: SavedBuilder;
  entry: SavedEntry;
  correction: SavedCorrection;
};

export type FormName = keyof FormContents;

const FORM_FORMATS: { [Name in FormName]: Format<FormContents[Name]> } = FORMATS;

/** Half-filled forms. They are a convenience, so on full storage they hold up nothing. */
export function createKeptForms(storage: Storage) {
  const tableOf = <Name extends FormName>(name: Name) =>
    createTable(storage, 'live', name, FORM_FORMATS[name]);
  return {
    read: <Name extends FormName>(name: Name) => tableOf(name).read('open'),
    write: <Name extends FormName>(name: Name, content: FormContents[Name]) =>
      tableOf(name).write('open', content, { isOptional: true }),
    clear(name: FormName) {
      if (tableOf(name).textOf('open') !== undefined) tableOf(name).remove('open');
    },
  };
}
