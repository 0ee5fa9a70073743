import path from "node:path";

export function fromRoot(...segments: string[]): string {
  return path.join(__dirname, "..", ...segments);
}
