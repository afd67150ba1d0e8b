// The server's only import from the app's source tree.
export {
  describeValidationError,
  MAX_REPORT_BODY_BYTES,
  type Report,
  reportSchema
} from "../../src/shared/api/reports/report-schema";
