function required(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`The setting ${name} is missing. See .env.example.`);
  return value.trim();
}

/** Expo puts a setting into the bundle only where `process.env.NAME` is written out in full. */
export function readSettings() {
  return {
    project: {
      apiKey: required("EXPO_PUBLIC_FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: required(
        "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: required("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    contactEmail: required("EXPO_PUBLIC_CONTACT_EMAIL", process.env.EXPO_PUBLIC_CONTACT_EMAIL),
  };
}
