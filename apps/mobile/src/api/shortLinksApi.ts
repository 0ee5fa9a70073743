import { failAs, followableLinkIn, pastedCampSpot, Problem, type Spot } from "@mashta/domain";
import pTimeout from "p-timeout";

const DEADLINE_MS = 15_000;
const MOST_REDIRECTS = 3;

/** Unlike a browser's, Expo's `fetch` returns a manual redirect with its headers readable. */
async function fetchRedirect(link: string): Promise<string | null> {
  const response = await fetch(link, { redirect: "manual", credentials: "omit" });
  return response.headers.get("location");
}

/** The first address that is not a short link itself. That address is never requested. */
async function fetchDestination(shortLink: string): Promise<string> {
  let link = shortLink;
  for (let redirects = 0; redirects < MOST_REDIRECTS; redirects++) {
    const address = await fetchRedirect(link).catch(failAs("offline"));
    if (!address) break;
    const nextLink = followableLinkIn(address);
    if (!nextLink) return address;
    link = nextLink;
  }
  throw new Problem("mapLinkShort");
}

/** The spot that a link from `followableLinkIn` leads to. */
export async function fetchShortLinkSpot(shortLink: string): Promise<Spot> {
  const destination = await pTimeout(fetchDestination(shortLink), {
    milliseconds: DEADLINE_MS,
    message: new Problem("offline"),
  });
  const { spot, problem } = pastedCampSpot(destination);
  if (!spot) throw new Problem(problem === "spotAbroad" ? problem : "mapLinkNoPin");
  return spot;
}
