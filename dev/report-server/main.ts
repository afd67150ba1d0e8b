import { createFakeReportServer } from "./fake-report-server";

const PORT = 8082;

// Listens on every interface, so that a phone on the LAN can connect.
createFakeReportServer()
  .listen({ port: PORT, host: "0.0.0.0" })
  .then(
    () => console.log(`Fake report server: http://localhost:${PORT}/reports`),
    (error: Error) => {
      console.error(`The fake report server cannot start: ${error.message}`);
      process.exitCode = 1;
    }
  );
