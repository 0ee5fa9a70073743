import { fireEvent, render, screen } from "@testing-library/react-native";
import { drawnMaps, UNMEASURED_SIZE } from "./drawnMaps";

const { PickerMap, ResultsMap } = drawnMaps;
const focus = { lat: 25, lng: 46, latSpan: 1, lngSpan: 1 };

test("a tap at the middle of the right edge is half a span east of the centre", () => {
  const onPick = jest.fn();
  render(<PickerMap label="Map" focus={focus} pin={null} showsUser={false} onPick={onPick} />);

  const nativeEvent = { locationX: UNMEASURED_SIZE.width, locationY: UNMEASURED_SIZE.height / 2 };
  fireEvent.press(screen.getByLabelText("Map"), { nativeEvent });

  expect(onPick).toHaveBeenCalledWith({ lat: 25, lng: 46.5 });
});

test("the results map reports its area when it is given another focus", () => {
  const props = { pins: [], onPinPress: jest.fn(), onAreaChange: jest.fn() };
  render(<ResultsMap {...props} focus={focus} />);

  screen.rerender(<ResultsMap {...props} focus={{ ...focus, lng: 39 }} />);

  expect(props.onAreaChange).toHaveBeenLastCalledWith(expect.objectContaining({ lng: 39 }));
});
