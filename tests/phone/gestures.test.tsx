import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { tap } from "../helpers/actions";
import { dropRequests, holdRequest } from "../helpers/interruptions";
import { openAs, openAsGuest, openCamp, see, startNewCamp } from "../helpers/steps";
import { camper, manager, publishedCamp, reviewBy } from "../helpers/world";

describe("pulling down", () => {
  const refreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  const pullDown = () => act(async () => refreshControl().onRefresh());
  const untilSpinnerStops = () => waitFor(() => expect(refreshControl().refreshing).toBe(false));

  async function openEmptyList() {
    await openAsGuest();
    await see("No camps yet");
  }

  test("the list shows a camp that was published since it loaded", async () => {
    await openEmptyList();
    await publishedCamp(await manager());

    await pullDown();

    await see("Sidra Camp");
  });

  test("the list shows a spinner until the response arrives", async () => {
    await openEmptyList();
    const read = holdRequest("/documents");

    await pullDown();
    await read.untilHeld();

    expect(refreshControl().refreshing).toBe(true);
    await read.release();
    await untilSpinnerStops();
  });

  test("the list stops its spinner when the refresh fails", async () => {
    await openEmptyList();
    dropRequests("/documents");

    await pullDown();

    await see("Offline");
    await untilSpinnerStops();
  });

  test("a camp's page shows a review that was written since it loaded", async () => {
    const camp = await publishedCamp(await manager());
    await reviewBy(await camper(), camp, { comment: "Quiet" });
    await openAsGuest();
    await openCamp();
    await see("Quiet");
    await reviewBy(await camper(), camp, { comment: "Windy" });

    await pullDown();

    await see("Windy");
  });
});

describe("swiping back on iOS", () => {
  /** What react-native-screens is told about the screen in front. */
  const nativeScreen = () => screen.UNSAFE_root.findAllByType("RNSScreen").at(-1);

  test.each([
    ["a camp's page, which has the carousel", /^Sidra Camp/],
    ["the results map", "Map"],
  ])("starts only at the edge of %s", async (_, button) => {
    await publishedCamp(await manager());
    await openAsGuest();

    await tap(button);

    expect(nativeScreen()).toHaveProp("fullScreenSwipeEnabled", "false");
  });

  test("is off in the camp editor, which asks before it is left", async () => {
    await openAs(await manager());

    await startNewCamp();

    expect(nativeScreen()).toHaveProp("gestureEnabled", false);
  });
});

describe("typing in the search box", () => {
  // These steps are synchronous, so the clock moves only when they move it.
  const type = (text) => fireEvent.changeText(screen.getByRole("searchbox"), text);
  const pause = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));

  beforeEach(async () => {
    await publishedCamp(await manager());
    await openAsGuest();
    await see("Sidra Camp");
  });

  test("filters the list after 300 ms", () => {
    type("talh");

    pause(299);
    expect(screen.getByText("Sidra Camp")).toBeOnTheScreen();
    pause(1);
    expect(screen.queryByText("Sidra Camp")).toBeNull();
  });

  test("starts the 300 ms again with each keystroke", () => {
    type("tal");
    pause(200);

    type("talh");

    pause(299);
    expect(screen.getByText("Sidra Camp")).toBeOnTheScreen();
  });
});
