import { buildBackend } from "../build";

void buildBackend({ outDir: "dist" });
