import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { findAuthUser } from "../../backend/src/accounts/authUser";
import { auth } from "../../backend/src/firebase";
import { migrate } from "../../backend/src/migrations/migrate";
import firebaseJson from "../../firebase.json";
import projectLock from "../../package-lock.json";
import { draftCamp } from "./helpers/content";
import { overwrite, stored, tracesOf } from "./helpers/database";
import { DATABASE_V1, loadDatabase } from "./helpers/fixtures";
import { manager } from "./helpers/people";

/** Runs one of the backend's npm scripts. It inherits this test's emulators. */
function run(script: string, ...args: string[]): Promise<{ exitCode: number; output: string }> {
  const npmArgs = ["run", "--silent", script, "-w", "backend", "--", ...args];
  return new Promise((resolve) => {
    execFile("npm", npmArgs, { env: process.env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

const success = (text: string) => ({ exitCode: 0, output: expect.stringContaining(text) });
const failure = (text: string) => ({ exitCode: 1, output: expect.stringContaining(text) });

beforeEach(() => loadDatabase(DATABASE_V1));

test("migrate upgrades the database and says how much it changed", async () => {
  expect(await run("migrate")).toEqual(success("02-camps: 3 changed"));
  expect(await stored("camps/scammer-hidden")).toMatchObject({ hiddenBy: "supervisor" });
});

test("a command with the wrong arguments shows its usage", async () => {
  expect(await run("totals", "rebuild", "many")).toEqual(failure("Usage: npm run totals"));
});

describe("on a migrated database", () => {
  beforeEach(() => migrate());

  test("supervisor make gives an account the role", async () => {
    expect(await run("supervisor", "make", "camper@example.test")).toEqual(
      success("is a supervisor"),
    );
    expect(await stored("users/camper")).toMatchObject({ role: "supervisor" });
  });

  test("account delete removes an account and its sign-in, by an address as it was pasted", async () => {
    expect(await run("account", "delete", " Troll@Example.test ")).toEqual(success("Deleted"));
    expect(await tracesOf("troll")).toEqual([]);
    expect(await findAuthUser({ uid: "troll" })).toBeUndefined();
  });

  test("account delete fails for an address that has no account", async () => {
    expect(await run("account", "delete", "nobody@example.test")).toEqual(
      failure("has no account"),
    );
  });

  test("account delete removes an account that has no sign-in, by its id", async () => {
    await auth.deleteUser("troll");

    expect(await run("account", "delete", "troll")).toEqual(success("Deleted"));
    expect(await tracesOf("troll")).toEqual([]);
  });

  test("totals check passes and gives the last camp number", async () => {
    expect(await run("totals", "check")).toEqual(success("The last camp number is 3."));
  });

  test("totals check fails when the camp number counter has gone back", async () => {
    await overwrite("counters/campNumber", { value: 2 });

    expect(await run("totals", "check")).toEqual(failure("Wrong: counters/campNumber"));
  });

  test("totals rebuild keeps the numbers that a restore lost out of use", async () => {
    expect(await run("totals", "rebuild", "7")).toEqual(success("The last camp number is 7."));
    expect(await draftCamp(await manager())).toMatchObject({ campNumber: 8 });
  });
});

describe("the package that build makes for a deploy", () => {
  let packages;

  beforeAll(async () => {
    const outDir = await mkdtemp(path.join(tmpdir(), "mashta-"));
    await run("build", outDir);
    ({ packages } = JSON.parse(await readFile(path.join(outDir, "package-lock.json"), "utf8")));
    await rm(outDir, { recursive: true });
  });

  test("asks for the Node.js version that firebase.json deploys on", () => {
    expect(`nodejs${packages[""].engines.node}`).toBe(firebaseJson.functions.runtime);
  });

  test("has a checksum for every package but itself", () => {
    expect(Object.keys(packages).filter((name) => !packages[name].integrity)).toEqual([""]);
  });

  test("is locked to the very files that the project installs", () => {
    const checksums = (locked) => Object.values(locked).map(({ integrity }) => integrity);

    expect(checksums(projectLock.packages)).toEqual(expect.arrayContaining(checksums(packages)));
  });

  test("has sharp's build for Google's servers, whatever machine deploys it", () => {
    expect(Object.keys(packages)).toContain("node_modules/@img/sharp-linux-x64");
  });

  test("names no registry and no workspace", () => {
    expect(
      Object.entries(packages).filter(([, { resolved, extraneous }]) => resolved || extraneous),
    ).toEqual([]);
  });
});
