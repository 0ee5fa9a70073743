import { anyText, forAll } from "../testing/properties";
import { namesOf, sampleCard } from "../testing/samples";
import { searchCamps } from "./search";

const cards = [
  sampleCard({ campNumber: 120, name: "مخيم الأصالة" }),
  sampleCard({ campNumber: 12, name: "مخيم روضة الخزامى" }),
  sampleCard({ campNumber: 3, name: "Al-Nafud 66" }),
  sampleCard({ campNumber: 66, name: "Red Dunes" }),
];
const found = (query) => namesOf(searchCamps(cards, query));

test("part of a word finds a camp, however it is spelled", () => {
  expect(found("اصاله")).toEqual(["مخيم الأصالة"]);
});

test.each([
  ["عبدالرحمن", "مخيم عبد الرحمن"],
  ["أبو تركي", "مخيم ابوتركي"],
  ["AlWaha", "Al-Waha Camp"],
  ["vip", "مخيم V.I.P"],
  ["الهاديء", "المخيم الهادئ"],
  ["#مخيم_السمر", "مخيم السمر"],
  ['"السمر". ⛺', "مخيم السمر"],
])("%s finds %s", (query, name) => {
  expect(searchCamps([sampleCard({ name })], query)).toHaveLength(1);
});

test("words match in any order", () => {
  expect(found("الخزامي مخيم")).toEqual(["مخيم روضة الخزامى"]);
});

test("every word must match", () => {
  expect(found("red nafud")).toEqual([]);
});

test.each(["12", "١٢", "#12", "12#", "رقم 12", "مخيم رقم ١٢", "No. 12", "camp 12"])(
  "%s finds camp number 12 alone",
  (query) => {
    expect(found(query)).toEqual(["مخيم روضة الخزامى"]);
  },
);

test("a number finds names and the camp number, in the list's order", () => {
  expect(found("66")).toEqual(["Al-Nafud 66", "Red Dunes"]);
});

test("a number beside another word is not a camp number", () => {
  expect(found("nafud 66")).toEqual(["Al-Nafud 66"]);
});

test("a query is plain text, not a pattern", () => {
  expect(found(".*")).toEqual([]);
});

test("a blank query gives the very same list", () => {
  expect(searchCamps(cards, " \u200F")).toBe(cards);
});

test("any camp is found by its own name", () => {
  forAll(anyText, (name) => expect(searchCamps([sampleCard({ name })], name)).toHaveLength(1));
});
