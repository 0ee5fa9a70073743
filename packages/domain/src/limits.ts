/** Every stated limit. Forms, functions and the messages that name a limit all read it here. */
export const LIMITS = {
  passwordMin: 8,
  passwordMax: 128,
  displayNameMin: 2,
  displayNameMax: 50,
  blockedUsers: 500,
  savedCamps: 100,

  campNameMin: 3,
  campNameMax: 80,
  priceMax: 100_000,
  capacityMax: 5_000,
  addressMax: 200,
  cityMax: 60,
  facilitiesMax: 40,
  featuresMax: 20,
  tagMax: 60,
  descriptionMax: 3_000,
  campsPerManager: 100,

  commentMax: 1_000,
  replyMax: 1_000,
  reasonMax: 300,

  photosPerCamp: 20,
  captionMax: 200,
  photoMegabytes: 10,
  originalMegabytes: 100,
  originalMegapixels: 250,
  photoLongEdge: 1_600,

  cityRadiusKm: 80,

  campsPerDay: 10,
  reviewsPerDay: 50,
  reportsPerDay: 50,
  photosPerDay: 500,
} as const;

/** How long the phone waits for the network before it counts a request as failed. */
export const DEADLINE_MS = {
  /** For the token or the read that a write waits for, while its screen cannot be left. */
  beforeWrite: 15_000,
  signIn: 30_000,
  read: 60_000,
  call: 30_000,
  upload: 120_000,
} as const;
