import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from "firebase/auth";
import { PROJECT_ID } from "../../dev/emulators/address";
import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { setSignal } from "../helpers/device/network";
import { phone } from "../helpers/device/phone";
import { leaveAndReturn } from "../helpers/device/appState";
import { connectClient, PASSWORD } from "../helpers/emulators";
import {
  dropRequests,
  holdResponse,
  loseResponse,
  skipSeconds,
  stall,
} from "../helpers/interruptions";
import { openAs, openAsGuest, openCamp, see, seeNo, valueOf } from "../helpers/steps";
import { camper, manager, overwrite, publishedCamp, storedIn, suspend } from "../helpers/world";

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

  test("the typed e-mail is carried over to Sign in", async () => {
    await fillIn("E-mail", "known@example.test");

    await tap("Have an account? Sign in");

    await see("Forgot password");
    expect(await valueOf("E-mail")).toBe("known@example.test");
  });

  test("Continue as guest gives a guest after a registration was cut halfway", async () => {
    await stall("createAccount", () => submitRegistration("new@example.test"));
    await tap("Back");

    await tap("Continue as guest");

    await tap("Profile");
    await see("Sign in");
  });

  test("a short password is refused", async () => {
    await submitRegistration("new@example.test", "7 chars");

    await see("Choose a password of 8 to 128 characters.");
    expect(await storedIn("users")).toEqual([]);
  });

  test("Retry enters the app after a registration whose response was lost", async () => {
    await loseResponse("createAccount", () => submitRegistration("new@example.test"));

    await tap("Retry");

    await see("No camps yet");
  });

  test("Retry saves a name and role that were changed after the first try", async () => {
    await loseResponse("createAccount", () => submitRegistration("new@example.test"));

    await fillIn("Name", "Another name");
    await tap("Camp manager", "radio");
    await tap("Retry");

    await see("No camps yet");
    expect(await storedIn("users")).toMatchObject([
      { displayName: "Another name", role: "manager" },
    ]);
  });

  test("Retry saves a password that was changed after the first try", async () => {
    await loseResponse("createAccount", () => submitRegistration("new@example.test"));

    await fillIn("Password", "another password");
    await tap("Retry");

    await see("No camps yet");
    const signIn = signInWithEmailAndPassword(
      connectClient().auth,
      "new@example.test",
      "another password",
    );
    await expect(signIn).resolves.toBeDefined();
  });

  test("a manager who chooses camper before Retry is told that they are a manager", async () => {
    await tap("Camp manager", "radio");
    await loseResponse("createAccount", () => submitRegistration("new@example.test"));

    await tap("Camper", "radio");
    await tap("Retry");

    await see(/An earlier try made you a camp manager/);
  });

  test("a registration that was cut off halfway finishes when it is sent again", async () => {
    await submitRegistration(await signInWithoutAccount());

    await see("No camps yet");
    expect(await storedIn("users")).toMatchObject([{ displayName: "A newcomer", role: "camper" }]);
  });
});

test("a guest's hearts join an account whose registration got no response", async () => {
  await publishedCamp(await manager());
  const app = await openAsGuest();
  await tap("Save Sidra Camp");
  await tap("Profile");
  await tap("Register");
  await loseResponse("createAccount", () => submitRegistration("new@example.test"));

  await app.restart();

  await tap("Saved");
  await see("Sidra Camp");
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

  test("a sign-in that takes 18 seconds succeeds", async () => {
    const signIn = holdResponse("signInWithPassword");
    await submitSignIn((await manager()).email);
    await signIn.untilArrived();
    await skipSeconds(18);

    await signIn.release();

    await see("My camps");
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

describe("somebody who goes back and continues as a guest stays a guest", () => {
  async function leaveDuring(lastStep) {
    await lastStep.untilArrived();
    await tap("Back");
    await tap("Continue as guest");
    await lastStep.release();
  }

  test("after a slow sign-in", async () => {
    const app = await openApp();
    await tap("Sign in");
    const { email } = await camper();
    const lastStep = holdResponse("accounts:lookup");
    await submitSignIn(email);

    await leaveDuring(lastStep);

    await app.restart();
    await tap("Profile");
    await see("Guest");
  });

  test("after a slow registration", async () => {
    const app = await openApp();
    await tap("Register");
    const lastStep = holdResponse("createAccount");
    await submitRegistration("new@example.test");

    await leaveDuring(lastStep);

    await app.restart();
    await tap("Profile");
    await see("Guest");
  });
});

test("a guest's hearts reach their account when the e-mail is corrected before Retry", async () => {
  await publishedCamp(await manager());
  await openAsGuest();
  await tap("Save Sidra Camp");
  await tap("Profile");
  await tap("Register");
  const cut = dropRequests("createAccount");
  await submitRegistration("mistyped@example.test");
  await see("Retry");
  cut.stop();

  await fillIn("E-mail", "new@example.test");
  await tap("Retry");

  await see("1 camp");
  await tap("Saved");
  await see("Sidra Camp");
});

test("a review by somebody whose registration was cut asks them to finish it", async () => {
  await publishedCamp(await manager());
  await openAsGuest();
  await openCamp();
  await tap("Sign in to review");
  await tap("New to Mashta? Register");
  const cut = dropRequests("createAccount");
  await submitRegistration("new@example.test");
  await see("Retry");
  cut.stop();
  await tap("Back");
  await tap("Write review");
  await tap("4 stars", "radio");

  await tap("Save");
  await tap("Finish your account");
  await fillIn("Name", "A newcomer");
  await tap("Finish");

  await see("Very good");
  await seeNo(/not finished yet/);
  await tap("Save");
  await see("Your review is saved");
});

test("a phone in a third language starts in Arabic", async () => {
  phone.language = "ur";

  await openApp();

  await see("المتابعة كزائر");
});

test("the language switches at once", async () => {
  await openAsGuest();
  await tap("Profile");

  await tap("Language");
  await tap("العربية", "radio");

  await see("تواصل معنا");
});

test("the language is remembered after a restart", async () => {
  const app = await openAsGuest();
  await tap("Profile");

  await tap("Language");
  await tap("العربية", "radio");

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

test("a role that the operator changes is followed on return to the app", async () => {
  const person = await camper();
  await openAs(person);
  await tap("Profile");
  await see("Camper");
  await overwrite(`users/${person.uid}`, { role: "supervisor" });

  await leaveAndReturn();

  await see("Supervisor");
});

test("a suspended person's Profile gives the reason", async () => {
  const person = await camper();
  await suspend(person, "Fake reviews");
  await openAs(person);

  await tap("Profile");

  await see("Your account is suspended: Fake reviews");
});

describe("an empty directory's invitation leads to the camp editor", () => {
  test("a guest registers as a manager on the way", async () => {
    await openAsGuest();

    await tap("Have a camp? List it");
    await submitRegistration("new@example.test");

    await see("New camp");
  });

  test("a camper becomes a manager on the way", async () => {
    await openAs(await camper());

    await tap("Have a camp? List it");
    await tap("Continue");

    await see("New camp");
  });
});
