import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const PROJECT_DIRECTORY = path.join(__dirname, "../..");

/** Only compiled into the bundles. No test connects to it. */
export const REPORTS_URL = "https://reports.example.com";

/** Runs an installed CLI offline, without the developer's .env file. */
export async function runCli(
  commandLine: string[],
  environment: Record<string, string | undefined> = {}
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["--no", "--", ...commandLine],
    {
      cwd: PROJECT_DIRECTORY,
      maxBuffer: 64 * 1024 * 1024,
      env: {
        ...process.env,
        NODE_ENV: undefined,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_REPORTS_URL: REPORTS_URL,
        ...environment
      }
    }
  );
  return stdout;
}

/** Returns the Android source directory of each autolinked native library. */
export async function listAndroidSourceDirectories(): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all(
    ["resolve", "react-native-config"].map(async (command) =>
      JSON.parse(
        await runCli([
          "expo-modules-autolinking",
          command,
          "--platform=android",
          "--json"
        ])
      )
    )
  );
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android)
  ];
  return projects.map(({ sourceDir }) => sourceDir);
}
