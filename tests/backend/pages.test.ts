import { createHash } from "node:crypto";
import { once } from "node:events";
import { get } from "node:http";
import { text } from "node:stream/consumers";
import type { CampForm } from "@mashta/domain";
import { loadTexts } from "@mashta/texts";
import { Query } from "firebase-admin/firestore";
import i18next, { t } from "i18next";
import { colors } from "../../apps/mobile/src/theme";
import { db } from "../../backend/src/firebase";
import { campPage } from "../../backend/src/pages/campPage";
import { STYLESHEET } from "../../backend/src/pages/stylesheet";
import { functionUrl } from "../../dev/emulators/address";
import { clearEmulators, emulatorAddress } from "../helpers/emulators";
import { draftCamp, publishedCamp, reviewBy, setPaused, uploadedPhoto } from "./helpers/content";
import { hide } from "./helpers/decisions";
import { camper, manager, supervisor } from "./helpers/people";

const pagesUrl = () => functionUrl(emulatorAddress(), "pages");

const ENTITIES = { amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'", "#x2F": "/", "#x3D": "=" };
const decoded = (html: string) => html.replace(/&([#\w]+);/g, (_, name) => ENTITIES[name]);

async function visit(path: string) {
  const response = await fetch(`${pagesUrl()}/${path}`);
  const html = await response.text();
  const body = html.slice(html.indexOf("<body>"));
  const openGraph = [...html.matchAll(/property="og:(\w+)" content="(.*?)"/g)];
  return {
    status: response.status,
    headers: response.headers,
    html,
    visibleText: decoded(body.replace(/<.*?>/g, " ").replace(/\s+/g, " ")),
    links: [...body.matchAll(/href="(.*?)"/g)].map(([, href]) => decoded(href)),
    preview: Object.fromEntries(openGraph.map(([, name, value]) => [name, decoded(value)])),
  };
}

async function campWith(fields: Partial<CampForm> = {}) {
  const owner = await manager();
  const camp = await publishedCamp(owner, fields);
  return { owner, camp, path: `en/camp/${camp.campNumber}` };
}

beforeAll(async () => {
  await loadTexts(i18next, "en");
  await clearEmulators();
  const { owner, camp } = await campWith({
    weekendPriceSar: "700",
    capacity: "40",
    facilities: ["kitchen", "Telescope"],
    description: "للحجز 055 123 4567",
  });
  await uploadedPhoto(owner, camp);
  await uploadedPhoto(owner, camp);
  await reviewBy(await camper(), camp);
});

describe("a published camp's page", () => {
  test.each([
    ["its name and number", "مخيم الأمل No. 1"],
    ["both prices", "Weekdays SAR 350 / night Thu and Fri SAR 700 / night"],
    ["its capacity", "Up to 40 guests"],
    ["its rating", "4.0 (1 review)"],
    ["its facilities", "Facilities Kitchen Telescope"],
    ["advice beside the phone number", "055 123 4567 Check the camp before sending money."],
    ["a phone number in the description in order", "للحجز \u2066055 123 4567\u2069"],
  ])("shows %s", async (_what, words) => {
    expect((await visit("en/camp/1")).visibleText).toContain(words);
  });

  test("links to a call, WhatsApp, directions and the app", async () => {
    expect((await visit("en/camp/1")).links).toEqual(
      expect.arrayContaining([
        "tel:+966551234567",
        expect.stringMatching(/^https:\/\/wa\.me\/966551234567\?text=Hello/),
        "https://www.google.com/maps/dir/?api=1&destination=25.100000,46.700000",
        expect.stringMatching(/^mashta:\/\/camp\/[\w-]+$/),
      ]),
    );
  });

  test("shows photos that load with no sign-in", async () => {
    const { html } = await visit("en/camp/1");

    const sources = [...html.matchAll(/<img src="(.*?)" alt="Photo/g)].map(([, src]) =>
      decoded(src),
    );
    const photos = await Promise.all(sources.map((src) => fetch(new URL(src, pagesUrl()))));
    expect(photos.map(({ status }) => status)).toEqual([200, 200]);
  });

  test("is in Arabic, from right to left, when its link is", async () => {
    const page = await visit("ar/camp/1");

    expect(page.html).toContain('<html lang="ar" dir="rtl">');
    expect(page.visibleText).toContain("الخميس والجمعة 700 ر.س");
  });

  test("gives chat apps its name, prices and cover", async () => {
    const { preview } = await visit("en/camp/1");

    expect(preview).toMatchObject({
      title: "مخيم الأمل (No. 1)",
      description: expect.stringMatching(/Weekdays: SAR 350.+Thu and Fri: SAR 700/),
      url: `${pagesUrl()}/en/camp/1`,
    });
    expect((await fetch(preview.image)).headers.get("Content-Type")).toMatch(/^image\//);
  });

  test("takes no address from a forged Host header", async () => {
    const headers = { Host: "forged.test", "X-Forwarded-Host": "forged.test" };

    // `fetch` does not let a caller set Host.
    const [response] = await once(get(`${pagesUrl()}/en/camp/1`, { headers }), "response");

    const html = await text(response);
    expect(html).toContain(`${pagesUrl()}/en/camp/1`);
    expect(html).not.toContain("forged.test");
  });

  test("lets the browser use only its own stylesheet and pictures", async () => {
    const { html, headers } = await visit("en/camp/1");

    const [, stylesheet] = /<style>(.*)<\/style>/s.exec(html);
    expect(headers.get("Content-Security-Policy").split("; ")).toEqual([
      "default-src 'none'",
      `style-src 'sha256-${createHash("sha256").update(stylesheet).digest("base64")}'`,
      "img-src 'self' data:",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  test.each([
    "en/camp/1/",
    "en/camp/1.",
    "EN/Camp/1",
    "en/camp/١",
    "en/camp/1?utm_source=snapchat",
  ])("opens at %s too", async (path) => {
    expect((await visit(path)).visibleText).toContain("مخيم الأمل No. 1");
  });

  test("opens in Arabic when its link names no language", async () => {
    expect((await visit("camp/1")).visibleText).toContain("مخيم الأمل رقم 1");
  });

  test("costs one document read", async () => {
    const queries = jest.spyOn(Query.prototype, "get");
    const readsById = jest.spyOn(db, "getAll");

    await campPage({ t, language: "en", pagesUrl: pagesUrl(), contactEmail: "" }, 1);

    const snapshots = await Promise.all(queries.mock.results.map(({ value }) => value));
    expect(snapshots.map(({ size }) => size)).toEqual([1]);
    expect(readsById).not.toHaveBeenCalled();
  });

  test("refuses a POST", async () => {
    expect((await fetch(`${pagesUrl()}/en/camp/1`, { method: "POST" })).status).toBe(405);
  });
});

describe("what an owner wrote", () => {
  const tagsOf = (html: string) => html.match(/<\/?\w+/g);

  async function pageWithEveryText(words: string) {
    const texts = { name: words, city: words, addressText: words, description: words };
    const { path } = await campWith({ ...texts, facilities: [words], features: [words] });
    return visit(path);
  }

  test.each(['<b>&"', '"><script>alert(1)</script>', "{{number}} {{> pinIcon}} $t(camp.call) $&"])(
    "stays text on the page and in its preview: %s",
    async (words) => {
      const plainPage = await pageWithEveryText("Plain words");

      const page = await pageWithEveryText(words);

      expect(tagsOf(page.html)).toEqual(tagsOf(plainPage.html));
      expect(page.visibleText.split(words).length - 1).toBe(6);
      expect(page.preview.title.replace(/ \(No\. \d+\)$/, "")).toBe(words);
    },
  );
});

describe("the page of an unknown camp", () => {
  async function expectNotListed(path: string) {
    const { html } = await visit("en/camp/999999");
    expect(await visit(path)).toMatchObject({ status: 404, html });
  }

  test("says that the camp is not listed", async () => {
    expect((await visit("en/camp/999999")).visibleText).toContain("This camp is not listed now");
  });

  test("is also that of a draft", async () => {
    const draft = await draftCamp(await manager());

    await expectNotListed(`en/camp/${draft.campNumber}`);
  });

  test("is also that of a paused camp", async () => {
    const { owner, camp, path } = await campWith();

    await setPaused(owner, camp, true);

    await expectNotListed(path);
  });

  test("is also that of a hidden camp", async () => {
    const { camp, path } = await campWith();

    await hide(await supervisor(), camp);

    await expectNotListed(path);
  });

  test("is also that of a deleted camp", async () => {
    const { owner, camp, path } = await campWith();

    await owner.direct.deleteCamp({ campId: camp.id, revision: camp.revision });

    await expectNotListed(path);
  });

  test.each([
    "en",
    "en/camp/one",
    "en/camp/1/photos",
    "en/camp/%3Cb%3E",
    `en/camp/${"9".repeat(30)}`,
  ])("is also served at %s", expectNotListed);
});

test("the terms page has every section of the app's terms", async () => {
  const { title, ...sections } = t("terms", { returnObjects: true });
  const paragraphs = Object.values(sections).map((section) => `${section.title} ${section.body}`);

  expect((await visit("en/terms")).visibleText).toContain([title, ...paragraphs].join(" "));
});

test("the account deletion page gives the contact address to write to", async () => {
  expect((await visit("en/delete-account")).links).toContain(
    "mailto:contact@mashta.test?subject=Delete%20your%20Mashta%20account",
  );
});

test("the pages use the app's colours", () => {
  const variables = [...STYLESHEET.matchAll(/--(\w+): (.+);/g)].map(([, ...entry]) => entry);

  expect(variables).toContainEqual(["primary", colors.primary]);
  expect(colors).toMatchObject(Object.fromEntries(variables));
});

test("a function starts without loading the texts or the template library", () => {
  const loaded = [];
  for (const name of ["@mashta/texts", "i18next", "mustache"]) {
    jest.doMock(name, () => loaded.push(name));
  }

  jest.isolateModules(() => jest.requireActual("../../backend/src"));

  expect(loaded).toEqual([]);
});
