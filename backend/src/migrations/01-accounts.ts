import { accountSchema, displayNameFormSchema } from "@mashta/domain";
import { rewriteEach } from "./rewriteEach";

/** Arabic for "user". */
const NAME_FOR_THE_NAMELESS = "مستخدم";

/** Adds the fields for suspensions and holds, and removes invisible marks from names. */
export function migrateAccounts() {
  return rewriteEach("users", {
    schema: accountSchema,
    upgrade: (account) => ({ ...account, displayName: cleanName(account.displayName) }),
  });
}

export function cleanName(name: string): string {
  return displayNameFormSchema.shape.displayName.catch(NAME_FOR_THE_NAMELESS).parse(name);
}
