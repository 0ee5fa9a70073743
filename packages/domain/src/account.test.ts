import { registrationSchema } from "./account";

const FORM = {
  displayName: "Camper",
  role: "camper",
  email: "camper@example.com",
  password: "12345678",
};
const register = (typed) => registrationSchema.safeParse({ ...FORM, ...typed });

test("an e-mail address is read without its spaces, marks, case and Arabic digits", () => {
  expect(register({ email: "\u200F Camper٧@Example.COM " }).data.email).toBe("camper7@example.com");
});

test("a password is kept exactly as typed", () => {
  expect(register({ password: " Sand ١٢٣ " }).data.password).toBe(" Sand ١٢٣ ");
});

test.each([
  [{ email: "camper@" }, "emailInvalid"],
  [{ password: "1234567" }, "passwordLength"],
  [{ displayName: "\u3164\u3164\u3164" }, "displayNameLength"],
])("registering with %j is refused with %s", (typed, problem) => {
  expect(register(typed).error.issues).toMatchObject([{ message: problem }]);
});

test("nobody can register as a supervisor", () => {
  expect(register({ role: "supervisor" }).success).toBe(false);
});
