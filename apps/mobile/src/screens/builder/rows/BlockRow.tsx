import { readSection, sectionsOf } from '@tracker/core/draft/draft';
import { BLOCK_FIELDS, takesOneTap } from '@tracker/core/draft/rows';
import { BLOCK_TYPES, type DraftRow } from '@tracker/core/formats/draftSchemas';
import { ROLES } from '@tracker/core/formats/schemas';
import { Chip, Choice, Text, Toggle } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { editRow } from '../rowActions';
import { DurationInput, RowErrors, RowInput, useRow, type RowPlace } from '../RowInput';
import { Folded, RowFrame, useIsOpen, type RowProps } from './RowFrame';

/** The one that is not among the main fields. */
const otherRestOf = (type: DraftRow['type']) => (type === 'amrap' ? 'between' : 'after');

function Fields(row: RowPlace) {
  const { t } = useWords();
  const { store, rowId } = row;
  const type = useRow(row, header => header.type) ?? 'rounds';
  const role = useRow(row, header => header.role);
  const change = (changes: Partial<DraftRow>) => editRow(store, rowId, () => changes);
  return (
    <>
      <Choice
        layout="track"
        label={t('builder.type')}
        options={BLOCK_TYPES.map(value => ({
          value,
          label: t(`builder.${value}`),
          testID: `block-type-${value}`,
        }))}
        value={type}
        onChange={chosen => change({ type: chosen })}
      />
      <View className="flex-row items-end gap-1.5">
        {BLOCK_FIELDS[type].map(field => {
          const label = t(`builder.${type === 'amrap' && field === 'cap' ? 'minutes' : field}`);
          const input = {
            ...row,
            field,
            label,
            caption: label,
            className: 'flex-1',
            testID: `block-${field}`,
          };
          return field === 'rounds' ? (
            <RowInput key={field} inputMode="numeric" selectTextOnFocus {...input} />
          ) : (
            <DurationInput key={field} {...input} />
          );
        })}
      </View>
      <RowErrors {...row} fields={['name', ...BLOCK_FIELDS[type], otherRestOf(type)]} />
      <Text variant="caption" tone="ink-faint" className="px-1">
        {t(`builder.${type}Hint`)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {ROLES.map(other => (
          <Chip
            key={other}
            label={t(`workout.${other}`)}
            isOn={other === role}
            testID={`block-${other}`}
            onPress={() => change({ role: other === role ? undefined : other })}
          />
        ))}
      </View>
    </>
  );
}

function Extras(row: RowPlace) {
  const { t } = useWords();
  const rest = otherRestOf(useRow(row, header => header.type));
  const label = t(rest === 'after' ? 'builder.after' : 'builder.betweenRounds');
  const isOneTap = useRow(row, header =>
    header.type === 'emom' ? undefined : takesOneTap(header),
  );
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{label}</Text>
        <DurationInput
          {...row}
          field={rest}
          className="w-24"
          label={label}
          testID={`block-${rest}`}
        />
      </View>
      {isOneTap !== undefined && (
        <Toggle
          label={t('builder.oneTap')}
          isOn={isOneTap}
          onChange={isOn => editRow(row.store, row.rowId, () => ({ isOneTap: isOn }))}
          testID="block-one-tap"
        />
      )}
    </>
  );
}

export function BlockRow(row: RowProps) {
  const { t, blockLine } = useWords();
  const { store, rowId } = row;
  const isOpen = useIsOpen(row);
  const text = useRow(row, (header, draft) => {
    const section = sectionsOf(draft.rows).find(other => other.header === header);
    return section && blockLine(readSection(draft, section));
  });
  return (
    <RowFrame
      {...row}
      isHeader
      isOpen={isOpen}
      line={<Folded {...row} text={text || t('workout.block')} className="flex-1" />}
      extras={<Extras store={store} rowId={rowId} />}
    >
      <Fields store={store} rowId={rowId} />
    </RowFrame>
  );
}
