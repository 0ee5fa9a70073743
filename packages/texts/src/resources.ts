import * as accounts from "./accounts";
import * as camp from "./camp";
import * as common from "./common";
import * as finding from "./finding";
import * as listing from "./listing";
import * as moderation from "./moderation";
import * as photos from "./photos";
import * as problems from "./problems";
import * as reviews from "./reviews";
import * as terms from "./terms";

export const en = {
  ...accounts.en,
  ...camp.en,
  ...common.en,
  ...finding.en,
  ...listing.en,
  ...moderation.en,
  ...photos.en,
  ...problems.en,
  ...reviews.en,
  ...terms.en,
};

export const ar = {
  ...accounts.ar,
  ...camp.ar,
  ...common.ar,
  ...finding.ar,
  ...listing.ar,
  ...moderation.ar,
  ...photos.ar,
  ...problems.ar,
  ...reviews.ar,
  ...terms.ar,
};
