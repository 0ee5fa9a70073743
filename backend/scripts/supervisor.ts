import { setSupervisor } from "../src/accounts/setSupervisor";
import { runCommand } from "./command";

runCommand(async ([action, email, ...rest]) => {
  if ((action !== "make" && action !== "unmake") || !email || rest.length > 0) {
    throw new Error("Usage: npm run supervisor -w backend -- make|unmake <e-mail>");
  }
  const account = await setSupervisor(email, action === "make");
  console.log(`${account.email} is a ${account.role}.`);
});
