export * from "./format";
export * from "./loadTexts";
export * from "./timeAgo";
