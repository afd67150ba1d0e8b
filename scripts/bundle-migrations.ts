// Metro cannot import .sql files, so the app reads them from one JSON array.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const MIGRATIONS_DIRECTORY = "src/core/database/migrations";

const scripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".sql"))
  .sort()
  .map((fileName) =>
    readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8")
  );

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, "scripts.json"),
  `${JSON.stringify(scripts, null, 2)}\n`
);
