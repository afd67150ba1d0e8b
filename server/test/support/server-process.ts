import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { waitUntil } from "./wait-until";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Runs the server's entry point with `environment` as its only settings. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: environment
  });
  const exitCode = once(child, "close").then(([code]) => code as number | null);

  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (chunk) => (output += chunk));
  }

  return {
    exitCode,
    getOutput: () => output,

    /** Resolves to the server's URL once it accepts requests. */
    waitUntilStarted: () =>
      waitUntil(() => {
        if (child.exitCode !== null)
          throw new Error(`Server exited: ${output}`);
        return /"url":"([^"]+)","msg":"Server started"/.exec(output)?.[1];
      }),

    /** Sends `signal` and resolves to the exit code. */
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    }
  };
}
