import type { Role } from "@mashta/domain";

export type Person = { email: string; displayName: string; role: Role };

export const SAMPLE_PASSWORD = "mashta-sample";
export const SAMPLE_MAIL_DOMAIN = "mashta.test";

function person(mailbox: string, name: string, role: Role): Person {
  const label = /[a-z]/i.test(name) ? "sample" : "تجريبي";
  return { email: `${mailbox}@${SAMPLE_MAIL_DOMAIN}`, displayName: `${name} (${label})`, role };
}

export const LOGINS: Record<Role, Person> = {
  camper: person("camper", "نورة", "camper"),
  manager: person("manager", "أبو سعد", "manager"),
  supervisor: person("supervisor", "هند", "supervisor"),
};

// An account can add only ten camps per day.
export const OTHER_OWNERS = [
  person("owner1", "أبو فهد", "manager"),
  person("owner2", "أبو ناصر", "manager"),
] as const;

export const HELD_OWNER = person("held", "أبو راكان", "manager");
export const SUSPENDED_OWNER = person("suspended", "عروض البر", "manager");
export const COPYING_OWNER = person("copier", "حجوزات المخيمات", "manager");

// Enough of them to give one camp a second page of reviews.
const REVIEWER_NAMES = [
  ["خالد", "سارة", "Omar", "أم ريان", "عبدالله", "ريم", "فيصل", "لمى", "تركي", "الجوهرة", "ماجد"],
  ["Maya", "سلطان", "دانة", "بندر", "العنود", "نايف", "غادة", "مشعل", "أروى", "يوسف", "هيفاء"],
].flat();

export const REVIEWERS = REVIEWER_NAMES.map((name, index) =>
  person(`reviewer${index + 1}`, name, "camper"),
);
