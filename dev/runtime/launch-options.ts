import * as z from "zod/mini";

export const SCENARIO_NAMES = [
  "demo",
  "first-run",
  "denied",
  "free",
  "premium",
  "large"
] as const;

export const PLATFORMS = ["android", "ios"] as const;

const MAX_COUNT = 100_000;

function createIntegerSchema(maximum: number) {
  return z.optional(
    z.pipe(z.coerce.number(), z.int().check(z.gte(0), z.lte(maximum)))
  );
}

const launchOptionsSchema = z.object({
  scenario: z._default(z.enum(SCENARIO_NAMES), "demo"),
  platform: z._default(z.enum(PLATFORMS), "android"),
  locale: z._default(z.string().check(z.minLength(2)), "en-US"),
  menu: z._default(z.enum(["visible", "hidden"]), "visible"),
  reportsPort: z._default(createIntegerSchema(65_535), 8082),
  contacts: createIntegerSchema(MAX_COUNT),
  groups: createIntegerSchema(MAX_COUNT),
  history: createIntegerSchema(MAX_COUNT),
  templates: createIntegerSchema(MAX_COUNT)
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

export function parseLaunchOptions(query: string): LaunchOptions {
  const parameters = Object.fromEntries(new URLSearchParams(query));
  const { data, error } = launchOptionsSchema.safeParse(parameters);
  if (!error) return data;
  const name = String(error.issues[0]?.path[0]);
  throw new Error(
    `Query parameter ${name} has the invalid value "${parameters[name]}". See docs/development.md.`
  );
}

/** Returns `query` with `changes` applied. An undefined value is skipped. */
export function updateQuery(query: string, changes: Partial<LaunchOptions>) {
  const parameters = new URLSearchParams(query);
  for (const [name, value] of Object.entries(changes)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  return parameters.toString();
}

/** Launches with the same id share a database and a storage prefix. */
export function getInstallationId(options: LaunchOptions): string {
  const { scenario, platform, contacts, groups, history, templates } = options;
  const counts = [contacts, groups, history, templates];
  return [scenario, platform, ...(scenario === "large" ? counts : [])].join(
    "-"
  );
}

export function getStoragePrefix(installationId: string): string {
  return `${installationId}/`;
}
