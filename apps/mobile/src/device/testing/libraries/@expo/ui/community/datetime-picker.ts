import { createElement } from 'react';

/** A native view with the library's props. A journey sends its `onValueChange` and `onDismiss`. */
export const DateTimePicker = ({ onValueChange, ...props }) =>
  createElement('DateTimePicker', {
    ...props,
    onValueChange: event => onValueChange(event, new Date(event.nativeEvent.timestamp)),
  });
