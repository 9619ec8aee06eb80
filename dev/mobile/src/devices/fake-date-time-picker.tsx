import { tz } from '@date-fns/tz';
import type { DateTimePickerLibrary } from '@gatepost/mobile/adapters/date-time-picker-adapter';
import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { ComponentProps, ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

type PickerProps = AndroidNativeProps | IOSNativeProps;

const DATE_INPUT = {
  type: 'date',
  label: 'Date picker',
  pattern: 'yyyy-MM-dd',
};
const TIME_INPUT = { type: 'time', label: 'Time picker', pattern: 'HH:mm' };
const INPUTS_BY_MODE = {
  date: DATE_INPUT,
  time: TIME_INPUT,
  countdown: TIME_INPUT,
  datetime: {
    type: 'datetime-local',
    label: 'Date and time picker',
    pattern: "yyyy-MM-dd'T'HH:mm",
  },
};

const CONTROL_STYLE = {
  colorScheme: 'light dark',
  font: '16px system-ui',
  minHeight: 44,
  paddingInline: 12,
  border: '1px solid GrayText',
  borderRadius: 12,
};

const DIALOG_BUTTON_STYLE = {
  ...CONTROL_STYLE,
  font: '600 14px system-ui',
  border: 0,
  background: 'none',
  color: 'LinkText',
  cursor: 'pointer',
};

function getZoneOptions({ timeZoneName }: PickerProps): {
  in?: ReturnType<typeof tz>;
} {
  return timeZoneName ? { in: tz(timeZoneName) } : {};
}

function getInputProps(props: PickerProps): ComponentProps<'input'> {
  const { type, label, pattern } = INPUTS_BY_MODE[props.mode ?? 'date'];
  function formatDate(date: Date | undefined): string | undefined {
    return date && format(date, pattern, getZoneOptions(props));
  }
  return {
    type,
    'aria-label': label,
    required: true,
    style: CONTROL_STYLE,
    defaultValue: formatDate(props.value),
    ...(type !== 'time' && {
      min: formatDate(props.minimumDate),
      max: formatDate(props.maximumDate),
    }),
  };
}

/** Like the native pickers, it keeps the part of `value` that the mode hides. */
function reportSelection(props: PickerProps, text: string): void {
  const zoneOptions = getZoneOptions(props);
  const mode = props.mode ?? 'date';
  let date: Date = parse(
    text,
    INPUTS_BY_MODE[mode].pattern,
    props.value,
    zoneOptions
  );
  if (mode === 'date') {
    const previous = zoneOptions.in?.(props.value) ?? props.value;
    date = set(date, {
      hours: previous.getHours(),
      minutes: previous.getMinutes(),
    });
  }
  const nativeEvent = {
    timestamp: date.getTime(),
    utcOffset: -date.getTimezoneOffset(),
  };
  props.onValueChange?.({ nativeEvent }, new Date(nativeEvent.timestamp));
}

function InlinePicker(props: IOSNativeProps): ReactElement {
  return (
    <input
      {...getInputProps(props)}
      onChange={({ target }) => {
        if (target.checkValidity()) reportSelection(props, target.value);
      }}
    />
  );
}

function openDialog(props: AndroidNativeProps): void {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.style.cssText =
    'color-scheme: light dark; border: 0; border-radius: 24px; padding: 24px 24px 12px; box-shadow: 0 0 0 100vmax rgb(0 0 0 / 30%)';
  const root = createRoot(dialog);
  root.render(
    <form method="dialog" style={{ display: 'grid', gap: 8, width: 220 }}>
      <input {...getInputProps(props)} />
      {/* OK comes first in the DOM so that Enter submits it. */}
      <div style={{ display: 'flex', flexDirection: 'row-reverse' }}>
        <button value="ok" style={DIALOG_BUTTON_STYLE}>
          OK
        </button>
        <button formNoValidate style={DIALOG_BUTTON_STYLE}>
          Cancel
        </button>
      </div>
    </form>
  );
  dialog.addEventListener('close', () => {
    const text = dialog.querySelector('input')?.value;
    root.unmount();
    dialog.remove();
    if (dialog.returnValue === 'ok' && text) reportSelection(props, text);
    else props.onDismiss?.();
  });
  dialog.showModal();
}

/** Stand-in for @react-native-community/datetimepicker, on the browser's pickers. */
export const fakeDateTimePicker: DateTimePickerLibrary = {
  default: InlinePicker,
  DateTimePickerAndroid: { open: openDialog },
};
