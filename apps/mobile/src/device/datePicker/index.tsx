import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { localDayOf } from '@tracker/core/record/revision';
import { localStartOf } from '@tracker/core/seconds';
import { Button, Icon, palette, Text, Touchable } from '@tracker/ui';
import { useState } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boxClassOf, type DatePickerProps } from './types';

/** The library's dates are local. No change to summer time skips noon. */
const at = (day: string, time = '12:00:00') => new Date(`${day}T${time}`);
const dayOf = (date: Date) => localDayOf(localStartOf(date));

type OpenProps = DatePickerProps & { onClose: (picked?: Date) => void };

const firstDateOf = ({ value }: OpenProps) => (value ? at(value) : new Date());

const commonPropsOf = ({ min, max, testID }: OpenProps) => ({
  minimumDate: min ? at(min, '00:00:00') : undefined,
  maximumDate: max ? at(max, '23:59:59') : undefined,
  accentColor: palette['flame-fill'],
  testID: `${testID}-picker`,
});

/** Android's opens as it is mounted, and answers once. */
function SystemDialog(props: OpenProps) {
  const { labels, onClose } = props;
  const [first] = useState(() => firstDateOf(props));
  return (
    <DateTimePicker
      {...commonPropsOf(props)}
      value={first}
      positiveButton={{ label: labels.done }}
      negativeButton={{ label: labels.cancel }}
      onValueChange={(_, date) => onClose(date)}
      onDismiss={() => onClose()}
    />
  );
}

/** An iPhone's is a plain view that reports every turn, and never the day that it starts on. */
function WheelSheet(props: OpenProps) {
  const { labels, language, testID, onClose } = props;
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(() => firstDateOf(props));
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <View className="flex-1 justify-end bg-scrim">
        <View
          className="w-full max-w-page self-center rounded-t-hero bg-card pt-5"
          style={{ paddingBottom: bottom + 12 }}
        >
          <Text variant="heading" role="heading" className="text-center">
            {labels.name}
          </Text>
          <DateTimePicker
            {...commonPropsOf(props)}
            value={shown}
            display="spinner"
            themeVariant="light"
            locale={language}
            onValueChange={(_, date) => setShown(date)}
          />
          <View className="flex-row gap-2 px-5">
            <Button
              look="soft"
              className="flex-1"
              label={labels.cancel}
              testID={`${testID}-cancel`}
              onPress={() => onClose()}
            />
            <Button
              className="flex-1"
              label={labels.done}
              testID={`${testID}-done`}
              onPress={() => onClose(shown)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** A box that shows a day, and opens the system's picker. */
export function DatePicker(props: DatePickerProps) {
  const { value, text, labels, isInvalid, onChange, testID } = props;
  const [isOpen, setIsOpen] = useState(false);
  const Open = Platform.OS === 'android' ? SystemDialog : WheelSheet;

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function close(picked?: Date) {
    setIsOpen(false);
    if (picked) onChange(dayOf(picked));
  }

  return (
    <View>
      <Touchable
        role="button"
        aria-label={`${labels.name}, ${text}`}
        testID={testID}
        className={`${boxClassOf(isInvalid)} flex-row items-center gap-2 active:opacity-60`}
        onPress={open}
      >
        <Text tone={value ? 'ink' : 'ink-faint'} className="flex-1">
          {text}
        </Text>
        <Icon name="history" colour="ink-soft" size={18} />
      </Touchable>
      {isOpen && <Open {...props} onClose={close} />}
    </View>
  );
}
