import { FieldError, Text } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DatePicker } from '@/device/datePicker';
import type { DatePickerProps } from '@/device/datePicker/types';
import { useWords } from '@/i18n/words';

type DayFieldProps = Pick<DatePickerProps, 'value' | 'min' | 'max' | 'onChange' | 'testID'> & {
  label: string;
  error?: string;
  className?: string;
  /** Beside the box. */
  action?: ReactNode;
};

/** A day that is picked, with its caption above it and its error below. */
export function DayField({ label, error, className = '', action, ...props }: DayFieldProps) {
  const { t, calendarDay, language } = useWords();
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="caption" tone="ink-soft" className="px-1">
        {label}
      </Text>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <DatePicker
            text={props.value ? calendarDay(props.value) : t('common.chooseDay')}
            labels={{ name: label, done: t('common.done'), cancel: t('common.cancel') }}
            language={language}
            isInvalid={error !== undefined}
            {...props}
          />
        </View>
        {action}
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}
