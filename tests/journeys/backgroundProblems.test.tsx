import { plainPhoto } from "../backend/helpers/images";
import { fillIn } from "../helpers/actions";
import { phone } from "../helpers/device/phone";
import { holdRequest } from "../helpers/interruptions";
import { addPhotos } from "../helpers/photoSteps";
import { openEditorAs, see } from "../helpers/steps";
import { deleteCamp, manager, publishedCamp } from "../helpers/world";

let owner, camp;

beforeEach(async () => {
  owner = await manager();
  camp = await publishedCamp(owner);
  await openEditorAs(owner);
});

test("an owner is told when the phone cannot store what they type", async () => {
  const log = jest.spyOn(console, "warn").mockImplementation(() => {});
  phone.isDiskFull = true;

  await fillIn("Camp name", "Renamed Camp");

  await see(/^Could not write to this phone's storage/);
  log.mockRestore();
});

test("an owner is told when queued photos go with a camp that was deleted elsewhere", async () => {
  const reservation = holdRequest("reserveCampPhoto");
  await addPhotos(await plainPhoto());
  await reservation.untilHeld();
  await deleteCamp(owner, camp);

  await reservation.release();

  await see("Some photos were not uploaded, because their camp has been deleted.");
});
