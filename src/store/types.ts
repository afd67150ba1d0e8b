import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction
} from "@reduxjs/toolkit";
import type { Mutex } from "async-mutex";
import type { Database } from "core/database/database";
import type { Services } from "core/services/services";
import type { RootState } from "./root-reducer";

export interface ThunkContext extends Services {
  database: Database;
  /** Each lock serializes one domain's read-modify-write sequences. */
  locks: Record<
    "contacts" | "direction" | "groups" | "sends" | "reportQueue",
    Mutex
  >;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
