import { DEV_PORTS, LOOPBACK, PROJECT_ID } from "../emulators/address";
import { SAMPLE_MAIL_DOMAIN, SAMPLE_PASSWORD } from "../samples/people";

const DEV_TEXTS = [
  `@${SAMPLE_MAIL_DOMAIN}`,
  SAMPLE_PASSWORD,
  PROJECT_ID,
  LOOPBACK,
  ...Object.values(DEV_PORTS).map((port) => `localhost:${port}`),
];

/** What a release must not hold: a test login, an emulator's address, or a file from dev/. */
export function devTracesIn(bundle: Buffer, sourceFiles: string[]): string[] {
  return [
    ...DEV_TEXTS.filter((text) => bundle.includes(text)),
    ...sourceFiles.filter((file) => /^\/(dev|tests|bench)\//.test(file)),
  ];
}
