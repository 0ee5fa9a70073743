import { checkTotals } from "../src/totals/checkTotals";
import { rebuildTotals } from "../src/totals/rebuildTotals";
import { runCommand } from "./command";

runCommand(async ([action, ...rest]) => {
  if ((action !== "check" && action !== "rebuild") || rest.length > 0) {
    throw new Error("Usage: npm run totals -w backend -- check|rebuild");
  }
  const { wrongRatings, wrongPages } = await (action === "check" ? checkTotals() : rebuildTotals());
  const faults = [
    ...wrongRatings.map((campId) => `the rating of camps/${campId}`),
    ...wrongPages.map(({ pageId }) => `directory/${pageId}`),
  ];

  for (const fault of faults) console.log(`${action === "check" ? "Wrong" : "Rebuilt"}: ${fault}`);
  if (faults.length === 0) console.log("The ratings and the directory are right.");
  else if (action === "check") process.exitCode = 1;
});
