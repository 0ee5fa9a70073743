import { screen } from "@testing-library/react-native";
import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";

test("check 1, guest browse: a fresh app shows that there are no camps yet", async () => {
  await openApp();

  await tap("Continue as guest");

  expect(await screen.findByText("No camps yet")).toBeOnTheScreen();
});

test("check 2, register manager: the camp list shows, and My camps is available", async () => {
  await openApp();
  await tap("Register");

  await tap("Camp manager", "radio");
  await fillIn("Name", "A manager");
  await fillIn("E-mail", "new.manager@example.test");
  await fillIn("Password", "8 letters");
  await tap("Create account");

  expect(await screen.findByText("No camps yet")).toBeOnTheScreen();
  await tap("Profile");
  await tap("My camps");
  expect(await screen.findByText("You have no camps yet")).toBeOnTheScreen();
});
