import { removeAccount } from "../src/accounts/accountDeletion";
import { findUserIds } from "../src/accounts/findUserIds";
import { runCommand } from "./command";

runCommand(async ([action, emailOrId, ...rest]) => {
  if (action !== "delete" || !emailOrId || rest.length > 0) {
    throw new Error("Usage: npm run account -w backend -- delete <e-mail or user id>");
  }
  const uids = await findUserIds(emailOrId);
  if (uids.length === 0) throw new Error(`${emailOrId} has no account.`);

  for (const uid of uids) {
    await removeAccount(uid);
    console.log(`Deleted users/${uid}, with its camps, reviews and sign-in.`);
  }
});
