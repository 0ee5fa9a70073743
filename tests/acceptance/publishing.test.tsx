import { screen } from "@testing-library/react-native";
import { fillIn, tap } from "../helpers/actions";
import { storage } from "../helpers/device/storage";
import { openAs, openCamp, openEditorAs, see, startNewCamp, tapMapCentre } from "../helpers/steps";
import { draftCamp, manager, storedIn } from "../helpers/world";

test("check 3, draft camp: a name alone is saved as a numbered draft that a guest does not see", async () => {
  const app = await openAs(await manager());
  await startNewCamp();

  await fillIn("Camp name", "Sidra Camp");
  await tap("Save draft");

  await see("Saved as a draft");
  expect(await storedIn("camps")).toMatchObject([{ status: "draft", campNumber: 1 }]);
  expect(JSON.stringify(await storedIn("directory"))).not.toContain("Sidra Camp");
  await app.restart(() => storage.clear());
  await tap("Continue as guest");
  await see("No camps yet");
});

test("check 4, publish camp: price, phone, city and a pin publish the draft", async () => {
  const owner = await manager();
  await draftCamp(owner);
  await openEditorAs(owner);

  await fillIn("Price (SAR)", "350");
  await fillIn("Phone", "0551234567");
  await tap("City");
  await tap("Diriyah", "radio");
  await tap("Set location");
  await tapMapCentre();
  await tap("Confirm location");
  await tap("Publish");

  await see("Your camp is published");
  expect(await storedIn("camps")).toMatchObject([
    {
      status: "published",
      priceSar: 350,
      phone: "+966551234567",
      city: "الدرعية",
    },
  ]);
  await tap("Back");
  await openCamp();
  expect(screen.getByLabelText("The camp on the map")).toBeOnTheScreen();
  await tap("Coordinates");
  await see("24.71360, 46.67530");
});

test("check 5, invalid phone: an inline error shows and nothing is saved", async () => {
  await openAs(await manager());
  await startNewCamp();

  await fillIn("Camp name", "Sidra Camp");
  await fillIn("Phone", "12345");
  await tap("Save draft");

  await see("Enter a Saudi mobile number: 05 and 8 more digits.");
  expect(await storedIn("camps")).toEqual([]);
});
