import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeTimePicker } from "./NativeTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date("2001-01-01T00:05:00Z");

function renderPicker(os) {
  jest.replaceProperty(Platform, "OS", os);
  const props = { value: "21:30", uses24HourClock: true, onChange: jest.fn(), onClose: jest.fn() };
  const view = render(<NativeTimePicker {...props} />);
  const nativePicker = os === "ios" ? DateTimePicker : DateTimePickerAndroid.open;
  return { props, view, nativeProps: nativePicker.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

describe.each(["ios", "android"])("on %s", (os) => {
  test("the value is shown in UTC, whatever the device's zone", () => {
    expect(renderPicker(os).nativeProps).toMatchObject({
      mode: "time",
      timeZoneName: "UTC",
      value: new Date("2001-01-01T21:30:00Z"),
    });
  });

  test("a picked time is reported as HH:mm", () => {
    const { props, nativeProps } = renderPicker(os);
    nativeProps.onValueChange({}, PICKED_DATE);
    expect(props.onChange).toHaveBeenCalledWith("00:05");
  });
});

describe("the Android dialog", () => {
  test("closes after a time is picked", () => {
    const { props, nativeProps } = renderPicker("android");
    nativeProps.onValueChange({}, PICKED_DATE);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test("closes when it is cancelled", () => {
    const { props, nativeProps } = renderPicker("android");
    nativeProps.onDismiss();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test("is not reopened by a render", () => {
    const { props, view } = renderPicker("android");
    view.rerender(<NativeTimePicker {...props} value="00:05" onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("is dismissed on unmount", () => {
    renderPicker("android").view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});
