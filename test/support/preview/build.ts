import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

const DEV_DIRECTORY = path.resolve(__dirname, "../../../dev");

/** Exports the dev entry as a minified production build for the browser. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      ...["export", "--platform", "web"],
      ...["--output-dir", outputDirectory]
    ],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
    }
  );
}
