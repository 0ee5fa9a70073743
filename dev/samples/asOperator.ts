// The backend is imported late, because the Admin SDK looks for the emulators as it is loaded.

export async function makeSupervisor(email: string): Promise<void> {
  const { setSupervisor } = await import("@mashta/backend/src/accounts/setSupervisor");
  await setSupervisor(email, true);
}

/** No function can date a camp in the past. */
export async function backdateCamp(campId: string, updatedAt: number): Promise<void> {
  const { camps } = await import("@mashta/backend/src/collections");
  await camps.doc(campId).update({ updatedAt });
}
