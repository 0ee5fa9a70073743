export * from "./format";
export * from "./loadTexts";
export * from "./messages";
export * from "./phonesInText";
export * from "./prices";
export * from "./timeAgo";
