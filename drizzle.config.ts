import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/core/database/schema.ts",
  out: "./src/core/database/migrations"
});
