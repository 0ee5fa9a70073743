import { createUserWithEmailAndPassword } from "firebase/auth";
import { PROJECT_ID } from "../../dev/emulators/address";
import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { storage } from "../helpers/device/storage";
import { connectClient, PASSWORD } from "../helpers/emulators";
import { holdResponse, skipSeconds } from "../helpers/interruptions";
import { openAs, openAsGuest, openCamp, see } from "../helpers/steps";
import { camper, manager, overwrite, publishedCamp, storedIn } from "../helpers/world";

async function submitSignIn(email: string, password = PASSWORD) {
  await fillIn("E-mail", email);
  await fillIn("Password", password);
  await tap("Sign in");
}

async function submitRegistration(email: string, password = PASSWORD) {
  await fillIn("Name", "A newcomer");
  await fillIn("E-mail", email);
  await fillIn("Password", password);
  await tap("Create account");
}

async function deleteAccount(password: string) {
  await tap("Delete account");
  await fillIn("Password", password);
  await tap("Delete my account");
}

async function signInWithoutAccount() {
  await createUserWithEmailAndPassword(connectClient().auth, "half@example.test", PASSWORD);
  return "half@example.test";
}

describe("registering", () => {
  beforeEach(async () => {
    await openApp();
    await tap("Register");
  });

  test("a registered e-mail is refused, whatever its letter case and spaces", async () => {
    const { email } = await camper();

    await submitRegistration(` ${email.toUpperCase()} `);

    await see("This e-mail is already registered. Sign in instead.");
  });

  test("a short password is refused", async () => {
    await submitRegistration("new@example.test", "7 chars");

    await see("Choose a password of 8 to 128 characters.");
    expect(await storedIn("users")).toEqual([]);
  });

  test("Retry enters the app after a registration whose answer was lost", async () => {
    const request = holdResponse("createAccount");
    await submitRegistration("new@example.test");
    await request.untilArrived();
    await skipSeconds(31);

    await tap("Retry");

    await see("No camps yet");
  });

  test("a registration that was cut off halfway finishes when it is sent again", async () => {
    await submitRegistration(await signInWithoutAccount());

    await see("No camps yet");
    expect(await storedIn("users")).toMatchObject([{ displayName: "A newcomer", role: "camper" }]);
  });
});

describe("signing in", () => {
  beforeEach(async () => {
    await openApp();
    await tap("Sign in");
  });

  test("a wrong password is refused", async () => {
    await submitSignIn((await camper()).email, "not the password");

    await see("The e-mail or password is not right.");
  });

  test("an unknown e-mail gets the same message as a wrong password", async () => {
    await submitSignIn("nobody@example.test");

    await see("The e-mail or password is not right.");
  });

  test("offline it is refused, and Retry signs in once the signal is back", async () => {
    const { email } = await camper();
    await setSignal("offline");
    await submitSignIn(email);
    await see("Could not connect. Check your signal and try again.");

    await setSignal("online");
    await tap("Retry");

    await see("No camps yet");
  });

  test("a sign-in with no account is asked for a name and a role", async () => {
    await submitSignIn(await signInWithoutAccount());

    await tap("Camp manager", "radio");
    await fillIn("Name", "A latecomer");
    await tap("Finish");

    await see("My camps");
  });

  test("Forgot password sends a link to the address", async () => {
    const { email } = await camper();
    await tap("Forgot password");

    await fillIn("E-mail", email);
    await tap("Send link");

    await see(/the link is on its way/);
    const outbox = await fetch(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    expect((await outbox.json()).oobCodes.at(-1)).toMatchObject({
      email,
      requestType: "PASSWORD_RESET",
    });
  });
});

test("Sign in to review returns to the camp, also by way of Register", async () => {
  await publishedCamp(await manager());
  await openAsGuest();
  await openCamp();

  await tap("Sign in to review");
  await tap("New to Mashta? Register");
  await submitRegistration("new@example.test");

  await see("Write review");
});

test("a phone in a third language starts in Arabic", async () => {
  phone.language = "ur";

  await openApp();

  await see("المتابعة كزائر");
});

test("the language switches at once and is remembered", async () => {
  const app = await openAsGuest();
  await tap("Profile");

  await tap("Language");
  await tap("العربية", "radio");

  await see("تواصل معنا");
  await app.restart();
  await see("لا توجد مخيمات بعد");
});

test("a camper changes their name", async () => {
  await openAs(await camper());
  await tap("Profile");

  await tap("Change name");
  await fillIn("Name", " \u200fA new  name ");
  await tap("Save");

  await see("A new name");
  expect(await storedIn("users")).toMatchObject([{ displayName: "A new name" }]);
});

test("a camper becomes a manager and gets My camps", async () => {
  await openAs(await camper());
  await tap("Profile");

  await tap("Become a camp manager");
  await tap("Continue");

  await see("My camps");
});

test("deleting an account needs its password", async () => {
  await openAs(await camper());
  await tap("Profile");

  await deleteAccount("not the password");

  await see("The e-mail or password is not right.");
  expect(await storedIn("users")).toHaveLength(1);
});

test("deleting an account leaves nothing of it on the server or the phone", async () => {
  const owner = await manager();
  await publishedCamp(owner);
  const app = await openAs(owner);
  await tap("Save Sidra Camp");
  await tap("Profile");

  await deleteAccount(PASSWORD);

  await see("Continue as guest");
  await app.restart();
  expect([...(await storedIn("users")), ...(await storedIn("camps"))]).toEqual([]);
  expect([...storage.values()].join()).not.toContain(owner.uid);
});

test("an account whose deletion was interrupted is offered to finish it", async () => {
  const person = await camper();
  await overwrite(`users/${person.uid}`, { deleting: true });
  await openAs(person);
  await tap("Profile");
  await see(/Deleting your account was interrupted/);

  await deleteAccount(PASSWORD);

  await see("Your account is deleted");
  expect(await storedIn("users")).toEqual([]);
});

test("Retry finishes a deletion whose answer was lost", async () => {
  await openAs(await camper());
  await tap("Profile");
  const request = holdResponse("deleteAccount");
  await deleteAccount(PASSWORD);
  await request.untilArrived();
  await skipSeconds(31);

  await tap("Retry");

  await see("Your account is deleted");
});
