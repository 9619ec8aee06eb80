import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import type { DateTimePicker, Platform } from '../ports/app-adapters.ts';

/** The part of @react-native-community/datetimepicker that the app uses. */
export interface DateTimePickerLibrary {
  default: ComponentType<IOSNativeProps>;
  DateTimePickerAndroid: { open(props: AndroidNativeProps): void };
}

export function createDateTimePickerAdapter(
  library: DateTimePickerLibrary,
  platform: Platform
): DateTimePicker {
  if (platform === 'ios') {
    return { presentation: 'inline', PickerView: library.default };
  }
  return {
    presentation: 'dialog',
    openDialog: (options) =>
      new Promise((resolve, reject) => {
        library.DateTimePickerAndroid.open({
          ...options,
          onValueChange: (_event, date) => resolve(date),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
