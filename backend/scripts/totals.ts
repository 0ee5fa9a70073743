import { lastCampNumber } from "../src/camps/campCounters";
import { checkTotals, type Fault } from "../src/totals/checkTotals";
import { rebuildTotals } from "../src/totals/rebuildTotals";
import { runCommand } from "./command";

const USAGE = "Usage: npm run totals -w backend -- check | rebuild [last camp number]";

function describe({ kind, id }: Fault): string {
  return {
    rating: `camps/${id} has the wrong rating`,
    lastCampNumber: `counters/${id} is below a camp's number`,
    sharedCampNumber: `camps/${id} has the number of an older camp`,
    campCount: `users/${id} has the wrong count of camps`,
    page: `directory/${id} differs from its camps or from the index`,
    noSignIn: `users/${id} has no sign-in`,
  }[kind];
}

async function run([action, lastNumber, ...rest]: string[]) {
  if (action === "check" && lastNumber === undefined) {
    return { repaired: [], remaining: await checkTotals() };
  }
  if (action === "rebuild" && /^\d{0,7}$/.test(lastNumber ?? "") && rest.length === 0) {
    return rebuildTotals(Number(lastNumber ?? 0));
  }
  throw new Error(USAGE);
}

runCommand(async (args) => {
  const { repaired, remaining } = await run(args);

  for (const fault of repaired) console.log(`Repaired: ${describe(fault)}`);
  for (const fault of remaining) console.log(`Wrong: ${describe(fault)}`);
  if (remaining.length > 0) process.exitCode = 1;
  else console.log("The ratings, counters, accounts and directory are right.");
  console.log(`The last camp number is ${(await lastCampNumber.get()).data()?.value ?? 0}.`);
});
