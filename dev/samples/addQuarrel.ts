import { replyRefOf, targetRefOf } from "@mashta/domain";
import { call } from "@mashta/mobile/src/api/call";
import type { Client } from "./signUp";

type Cast = { owner: Client; author: Client; reader: Client };

/** A review that gets a rude reply and is then edited into an advert. Both are reported. */
export async function addQuarrel(campId: string, { owner, author, reader }: Cast): Promise<void> {
  const first = { campId, revision: 0, stars: 3, comment: "المكان عادي وسعره مرتفع." };
  const { review } = await call(author, "saveReview", first);

  const reply = "كلامك فاضي، ولا نبي نشوفك عندنا.";
  await call(owner, "saveReply", { reviewId: review.id, revision: 0, reply });
  await call(author, "reportTarget", { ...replyRefOf(review), reason: "رد فيه إساءة" });

  const comment = "لا تجونهم، عندنا مخيمات أرخص. تواصلوا معنا على الخاص.";
  await call(author, "saveReview", { campId, revision: review.revision, stars: 1, comment });
  const reason = "إعلان لمخيم آخر وليس تقييمًا";
  await call(reader, "reportTarget", { ...targetRefOf(review), reason });
}
