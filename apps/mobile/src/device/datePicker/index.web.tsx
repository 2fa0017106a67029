import { FONT_CLASS } from '@tracker/ui';
import { useLayoutEffect, useRef } from 'react';
import { boxClassOf, type DatePickerProps } from './types';

/** While its parts are being typed, it is empty or in the year 2. */
const WHOLE_DAY = /^[12]\d{3}-/;

/** The browser's own. */
export function DatePicker({
  value,
  min,
  max,
  onChange,
  labels,
  isInvalid,
  testID,
}: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  function show() {
    if (input.current && input.current.value !== (value ?? '')) input.current.value = value ?? '';
  }
  useLayoutEffect(show, [value]);
  return (
    <input
      ref={input}
      type="date"
      aria-label={labels.name}
      aria-invalid={isInvalid}
      data-testid={testID}
      className={`${boxClassOf(isInvalid)} ${FONT_CLASS} w-full min-w-0 text-body font-medium text-ink`}

      min={min}
      max={max}
      onChange={({ target }) => WHOLE_DAY.test(target.value) && onChange(target.value)}
      onBlur={show}
    />
  );
}
