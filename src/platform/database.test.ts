import { openDatabaseAsync } from "expo-sqlite";
import { openSqliteDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const result = { getAllAsync: jest.fn().mockResolvedValue([["Choir", 3]]) };
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue(result),
    finalizeAsync: jest.fn().mockResolvedValue(undefined)
  };
  const database = {
    execAsync: jest.fn().mockResolvedValue(undefined),
    prepareAsync: jest.fn().mockResolvedValue(statement)
  };
  openDatabaseAsync.mockResolvedValue(database);
  const connection = await openSqliteDatabase("test.db");
  return { connection, database, statement, result };
}

it("runs a script on the named database", async () => {
  const { connection, database } = await openConnection();

  await connection.execute("BEGIN; COMMIT");

  expect(openDatabaseAsync).toHaveBeenLastCalledWith("test.db");
  expect(database.execAsync).toHaveBeenCalledWith("BEGIN; COMMIT");
});

it("binds the parameters and returns each row as an array", async () => {
  const { connection, database, statement } = await openConnection();

  const rows = await connection.query("SELECT ?, ?", ["Choir", 3]);

  expect(database.prepareAsync).toHaveBeenCalledWith("SELECT ?, ?");
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(["Choir", 3]);
  expect(rows).toEqual([["Choir", 3]]);
});

it("finalizes a statement that succeeded", async () => {
  const { connection, statement } = await openConnection();

  await connection.query("SELECT 1", []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("finalizes a statement whose rows could not be read", async () => {
  const { connection, statement, result } = await openConnection();
  result.getAllAsync.mockRejectedValue(new Error("disk I/O error"));

  await expect(connection.query("SELECT 1", [])).rejects.toThrow("disk I/O");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with the statement's error when finalizing fails too", async () => {
  const { connection, statement } = await openConnection();
  const originalError = new Error("UNIQUE constraint failed: groups.name_key");
  statement.executeForRawResultAsync.mockRejectedValue(originalError);
  statement.finalizeAsync.mockRejectedValue(new Error("Error code 19"));

  await expect(connection.query("INSERT", [])).rejects.toBe(originalError);
});
