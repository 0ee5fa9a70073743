import { migrate } from "../src/migrations/migrate";
import { runCommand } from "./command";

runCommand(async (args) => {
  if (args.length > 0) throw new Error("Usage: npm run migrate -w backend");

  for (const { name, changed } of await migrate()) console.log(`${name}: ${changed} changed`);
  console.log("The database is up to date.");
});
