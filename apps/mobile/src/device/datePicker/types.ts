/** Days are written `2027-03-31`. */
export type DatePickerProps = {
  value: string | undefined;
  /** The day in words, or what stands in for none. */
  text: string;
  min?: string;
  max?: string;
  onChange: (day: string) => void;
  labels: { name: string; done: string; cancel: string };
  language: string;
  isInvalid: boolean;
  testID: string;
};

export const boxClassOf = (isInvalid: boolean) =>
  `min-h-11 rounded-input border bg-shade px-2.5 ${isInvalid ? 'border-flame-text' : 'border-line'}`;
