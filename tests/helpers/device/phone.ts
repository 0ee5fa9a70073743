import type { Spot } from "@mashta/domain";

function newPhone() {
  return {
    language: "en",
    /** Where the phone is. Null when it cannot tell. */
    position: { lat: 24.7136, lng: 46.6753 } as Spot | null,
    /** What the person answers when the app asks for a permission. */
    allows: { location: true, camera: true },
    wasAskedForLocation: false,
    isDiskFull: false,
    /** The files that the person picks in the library, or takes with the camera. */
    picks: [] as Buffer[],
    /** The link that the app is started with. */
    startLink: null as string | null,
    openedLinks: [] as string[],
    sharedTexts: [] as string[],
    clipboard: "",
  };
}

/** The phone under the app. A test sets what it needs, and reads what the app did. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}
