import { MODES, type Mode } from '@tracker/core/formats/schemas';
import { Choice } from '@tracker/ui';
import { useWords } from '@/i18n/words';

type ModeChoiceProps<Extra> = {
  value: Mode | NoInfer<Extra>;
  onChange: (value: Mode | NoInfer<Extra>) => void;
  /** An option ahead of the modes. */
  first?: { value: Extra; label: string };
  testID: string;
};

export function ModeChoice<Extra extends string = never>({
  first,
  testID,
  ...props
}: ModeChoiceProps<Extra>) {
  const { t } = useWords();
  const options = [
    ...(first ? [first] : []),
    ...MODES.map(value => ({ value, label: t(`workout.${value}`) })),
  ];
  return (
    <Choice<Mode | Extra>
      layout="track"
      label={t('common.mode')}
      options={options.map(option => ({ ...option, testID: `${testID}-${option.value}` }))}
      {...props}
    />
  );
}
