import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { cacheRows } from "./rows";

const textRows = () => cacheRows("texts.", z.string());

test("a row that does not match its schema is dropped", async () => {
  await AsyncStorage.setItem("texts.first", "7");

  expect(await textRows().read("first")).toBeUndefined();
  expect(await textRows().names()).toEqual([]);
});

test("writing a value too large for Android to read deletes its row", async () => {
  await textRows().write("first", "short");

  await textRows().write("first", "ﷺ".repeat(700_000));

  expect(await textRows().names()).toEqual([]);
});
