import { emailFormSchema, idSchema } from "@mashta/domain";
import { users } from "../collections";
import { findAuthUser } from "./authUser";

/**
 * For the operator. An address can have a sign-in with no account and, after a restore, an account
 * with no sign-in, so both places are searched.
 */
export async function findUserIds(emailOrId: string): Promise<string[]> {
  if (idSchema.safeParse(emailOrId).success) {
    return (await users.doc(emailOrId).get()).exists ? [emailOrId] : [];
  }
  const address = emailFormSchema.safeParse({ email: emailOrId });
  if (!address.success) throw new Error(`${emailOrId} is not an e-mail address.`);

  const signIn = await findAuthUser(address.data);
  const accounts = await users.where("email", "==", address.data.email).get();
  const uids = new Set(accounts.docs.map(({ id }) => id));
  if (signIn) uids.add(signIn.uid);
  return [...uids];
}
