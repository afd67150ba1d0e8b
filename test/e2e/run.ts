// Exports the preview once, then runs each test file against it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPreview } from "test/support/preview/preview";

async function main() {
  const preview = await startPreview();
  const testProcess = spawn(
    process.execPath,
    [
      "--import=tsx",
      "--test",
      "--test-concurrency=1",
      ...process.argv.slice(2)
    ],
    { stdio: "inherit", env: { ...process.env, PREVIEW_URL: preview.url } }
  );
  const [exitCode] = await once(testProcess, "exit").finally(preview.close);
  process.exitCode = exitCode ?? 1;
}

main().catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
