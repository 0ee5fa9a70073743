import { fillIn, tap } from "../helpers/actions";
import { openApp } from "../helpers/app";
import { phone } from "../helpers/device/phone";
import { openAsGuest, seeInOrder } from "../helpers/steps";
import { manager, publishedCamp } from "../helpers/world";

test("check 9, search normalization: امل finds مخيم الأمل", async () => {
  const owner = await manager();
  await publishedCamp(owner, { name: "مخيم الأمل" });
  await publishedCamp(owner, { name: "مخيم النخيل" });
  phone.language = "ar";
  await openApp();
  await tap("المتابعة كزائر");

  await fillIn("ابحث باسم المخيم أو مكانه أو رقمه", "امل");

  await seeInOrder(/^مخيم ال/, ["مخيم الأمل"]);
});

test("check 10, sort by price: low to high gives 200, 350, 500", async () => {
  const owner = await manager();
  for (const priceSar of ["500", "200", "350"]) {
    await publishedCamp(owner, { name: `Camp at ${priceSar}`, priceSar });
  }
  await openAsGuest();

  await tap("Sort by: Newest");
  await tap("Price: low to high", "radio");

  await seeInOrder(/^Camp at/, ["Camp at 200", "Camp at 350", "Camp at 500"]);
});
