import type { en } from "./en";

type ArabicPlural = "zero" | "one" | "two" | "few" | "many" | "other";

type WithArabicPlurals<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Stem}_other` ? `${Stem}_${ArabicPlural}` : Key
  ]: Texts[Key] extends string ? string : WithArabicPlurals<Texts[Key]>;
};

/** Every English key, with all six forms wherever English has a plural. */
export type ArabicTexts = WithArabicPlurals<typeof en>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
