import type { ReportPayload } from "core/services/reports-client";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { DevText } from "../components/DevText";
import type { ReportServerMode } from "../report-server/fake-report-server";
import type { Session } from "../session/session";
import { Choice } from "./controls";

const MODES: ReportServerMode[] = [
  "accept",
  "delay",
  "refuse",
  "fail",
  "offline"
];

interface ServerState {
  mode: ReportServerMode;
  reports: ReportPayload[];
}

export function ReportsPanel({ session }: { session: Session }) {
  const { reportsUrl } = session;
  const [state, setState] = useState<ServerState | "loading" | "unreachable">(
    "loading"
  );

  useEffect(() => {
    fetchServerState(reportsUrl).then(setState, () => setState("unreachable"));
  }, [reportsUrl]);

  function changeMode(mode: ReportServerMode) {
    putMode(reportsUrl, mode)
      .then(() => fetchServerState(reportsUrl))
      .then(setState, () => setState("unreachable"));
  }

  if (state === "loading") return <DevText>Connecting…</DevText>;
  if (state === "unreachable") {
    return (
      <DevText>
        No fake report server answers at {reportsUrl}. Start it with npm run
        dev:reports.
      </DevText>
    );
  }

  return (
    <>
      <Choice
        label="Report server mode"
        values={MODES}
        value={state.mode}
        onChange={changeMode}
      />
      <DevText variant="title">Recorded: {state.reports.length}</DevText>
      {state.reports.map((report) => (
        <View key={report.id}>
          <DevText>{report.description}</DevText>
          <DevText variant="caption">
            {[
              report.category,
              report.replyEmail,
              report.platform,
              report.locale
            ]
              .filter(Boolean)
              .join(" · ")}
          </DevText>
        </View>
      ))}
    </>
  );
}

async function fetchServerState(reportsUrl: string): Promise<ServerState> {
  const [{ mode }, reports] = await Promise.all([
    fetchJson(`${reportsUrl}/mode`),
    fetchJson(`${reportsUrl}/reports`)
  ]);
  return { mode, reports };
}

function putMode(reportsUrl: string, mode: ReportServerMode) {
  return fetchJson(`${reportsUrl}/mode`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mode })
  });
}

async function fetchJson(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.json();
}
