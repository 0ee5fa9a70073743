import { screen, waitFor } from "@testing-library/react-native";
import { call } from "../../apps/mobile/src/api/call";
import { fillIn, signIn, tap } from "../helpers/actions";
import { leaveAndReturn } from "../helpers/device/appState";
import { setSignal } from "../helpers/device/network";
import { storage } from "../helpers/device/storage";
import { PASSWORD } from "../helpers/emulators";
import { dropRequests, loseResponse, OUTCOME_UNKNOWN } from "../helpers/interruptions";
import { openAs, see, signOut, startNewCamp } from "../helpers/steps";
import { camper, manager, overwrite, publishedCamp, storedIn } from "../helpers/world";

async function deleteAccount(password = PASSWORD) {
  await tap("Profile");
  await tap("Delete account");
  await fillIn("Password", password);
  await tap("Delete my account");
}

describe("deleting an account", () => {
  test("it needs the password", async () => {
    await openAs(await camper());

    await deleteAccount("not the password");

    await see("The password is not right.");
    expect(await storedIn("users")).toHaveLength(1);
  });

  test("it takes the account and its camps off the server", async () => {
    const owner = await manager();
    await publishedCamp(owner);
    await openAs(owner);

    await deleteAccount();

    await see("Your account is deleted.");
    expect(await storedIn("users")).toEqual([]);
    expect(await storedIn("camps")).toEqual([]);
  });

  test("it leaves nothing of the account on the phone", async () => {
    const owner = await manager();
    await publishedCamp(owner);
    const app = await openAs(owner);
    await tap("Save Sidra Camp");

    await deleteAccount();

    await see("Your account is deleted.");
    await tap("Continue as guest");
    await see("No camps yet");
    await app.restart();
    expect([...storage].join()).not.toContain(owner.uid);
  });

  test("an interrupted deletion can be finished", async () => {
    const person = await camper();
    await overwrite(`users/${person.uid}`, { deleting: true });
    await openAs(person);

    await deleteAccount();

    await see("Your account is deleted.");
    expect(await storedIn("users")).toEqual([]);
  });

  test("a request that never arrives leaves saved camps and unsent work alone", async () => {
    const owner = await manager();
    await publishedCamp(owner);
    const app = await openAs(owner);
    await tap("Save Sidra Camp");
    await startNewCamp();
    await fillIn("Camp name", "Half typed");
    await app.restart();
    dropRequests("deleteAccount");

    await deleteAccount();

    await see(OUTCOME_UNKNOWN);
    await app.restart();
    await tap("Remove Sidra Camp from saved");
    expect(storage.get("mashta.unsavedForms")).toContain("Half typed");
  });

  test("a lost response leads to Welcome, which says that the account is deleted", async () => {
    await openAs(await camper());

    await loseResponse("deleteAccount", deleteAccount);

    await see("Your account is deleted.");
    expect(screen.queryByText(/may still go through/)).toBeNull();
  });

  test("a deletion on another phone is noticed on return to the app", async () => {
    const person = await manager();
    await openAs(person);
    await see("My camps");
    await call(person, "deleteAccount", {});

    await leaveAndReturn();

    await see("Your account is deleted.");
  });

  test("a deletion on another phone is explained at the next start", async () => {
    const person = await manager();
    const app = await openAs(person);
    await see("My camps");

    await app.restart(() => call(person, "deleteAccount", {}));

    await see(/You were signed out/);
  });
});

test("signing out on a hanging connection persists, even if the app is killed straight after", async () => {
  const app = await openAs(await camper());
  await app.restart(() => setSignal("hanging"));
  await signOut();

  await app.restart(() => setSignal("online"));

  await waitFor(() => expect([...storage.keys()].join()).not.toContain("authUser"));
  await tap("Continue as guest");
  await tap("Profile");
  await see("Guest");
});

describe("two people on one phone", () => {
  let first;

  beforeEach(async () => {
    await publishedCamp(await manager());
    first = await camper();
    await openAs(first);
    await tap("Save Sidra Camp");
  });

  test("the second sees none of the first's hearts", async () => {
    await signOut();

    await signIn(await camper());

    await tap("Saved");
    await see("No saved camps");
  });

  test("the first gets their hearts back, even after the second deleted their account", async () => {
    await signOut();
    await signIn(await camper());
    await deleteAccount();
    await see("Your account is deleted.");

    await signIn(first);

    await tap("Saved");
    await see("Sidra Camp");
  });
});
