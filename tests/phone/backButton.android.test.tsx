import { act } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { fillIn, tap } from "../helpers/actions";
import { holdRequest } from "../helpers/interruptions";
import { openAs, openAsGuest, saveCampForm, see, startNewCamp, valueOf } from "../helpers/steps";
import { manager } from "../helpers/world";

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

async function typeNewCamp() {
  await openAs(await manager());
  await startNewCamp();
  await fillIn("Camp name", "Sidra Camp");
}

test("Back over an unsaved form asks first, and Keep editing keeps what was typed", async () => {
  await typeNewCamp();

  await pressBack();
  await tap("Keep editing");

  expect(await valueOf("Camp name")).toBe("Sidra Camp");
});

test("Back over an unsaved form leaves it after Discard", async () => {
  await typeNewCamp();

  await pressBack();
  await tap("Discard");

  await see("You have no camps yet");
});

test("Back does not leave a form while it is being saved", async () => {
  await typeNewCamp();
  const save = holdRequest("saveCamp");
  await saveCampForm();
  await save.untilHeld();

  await pressBack();

  await see("Still saving. This takes a moment.");
  await save.release();
  await see("Saved as a draft");
});

test("Back on the camp list leaves the app, and does not return to Welcome", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp");
  await openAsGuest();
  await see("No camps yet");

  await pressBack();

  expect(exitApp).toHaveBeenCalled();
});
