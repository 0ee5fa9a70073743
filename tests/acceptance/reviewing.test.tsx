import { screen } from "@testing-library/react-native";
import { tap } from "../helpers/actions";
import { openAsGuest, openCamp, openCampAs, see, seeNo, valueOf } from "../helpers/steps";
import { camper, manager, publishedCamp, reviewBy } from "../helpers/world";

async function giveStars(stars: number) {
  await tap("Write review");
  await tap(`${stars} stars`, "radio");
  await tap("Save");
}

test("check 6, review and rating: four stars show 4.0 (1), and an edit to two shows 2.0 (1)", async () => {
  await publishedCamp(await manager());
  await openCampAs(await camper());

  await giveStars(4);
  await see("4.0 (1)");

  await giveStars(2);
  await see("2.0 (1)");
});

test("check 7, duplicate review: Write review opens the existing one for editing", async () => {
  const author = await camper();
  await reviewBy(author, await publishedCamp(await manager()), { stars: 2, comment: "Windy" });
  await openCampAs(author);

  await tap("Write review");

  await see("Edit review");
  expect(screen.getByRole("radio", { name: "2 stars" })).toBeChecked();
  expect(await valueOf("Comment (optional)")).toBe("Windy");
});

test("check 8, guest cannot review: only Sign in to review shows", async () => {
  await publishedCamp(await manager());
  await openAsGuest();

  await openCamp();

  await see("Sign in to review");
  await seeNo("Write review");
});
