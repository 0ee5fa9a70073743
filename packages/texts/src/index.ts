export * from "./format";
export * from "./loadTexts";
export * from "./phonesInText";
export * from "./prices";
export * from "./timeAgo";
