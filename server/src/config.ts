import * as z from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("must be set")
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "must be an smtp:// or smtps:// URL"
  }),
  SUPPORT_EMAIL: createEmailSchema(),
  MAIL_FROM: createEmailSchema().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_MAX: z.coerce.number().int().positive().default(120),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(createProxyAddressSchema()))
    .optional(),
  RETENTION_DAYS: z.coerce.number().int().min(0).max(3650).default(30),
  MAIL_CONCURRENCY: z.coerce.number().int().min(1).max(50).default(4),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info")
});

export type Config = z.infer<typeof environmentSchema>;

/** Accepts a host without a dot, such as support@localhost. */
function createEmailSchema() {
  return z.email({
    pattern: z.regexes.html5Email,
    error: "must be one email address"
  });
}

function createProxyAddressSchema() {
  const namedRange = z.enum(["loopback", "linklocal", "uniquelocal"]);
  return z.union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), namedRange],
    "must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal"
  );
}

/**
 * Treats an empty variable as unset. The thrown error names every invalid
 * variable and quotes no value, since the URLs contain passwords.
 */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const messages = result.error.issues.map(
    (issue) => `${String(issue.path[0])}: ${issue.message}`
  );
  throw new Error(`Invalid settings. ${messages.join("; ")}`);
}
