import {
  chunkItems,
  getChangedItems,
  groupItems,
  removeDuplicates
} from "./collections";

const getInitial = (word) => word[0];

test("chunkItems puts the remainder in the last chunk", () => {
  expect(chunkItems([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

test("chunkItems gives one chunk for an infinite size", () => {
  expect(chunkItems([1, 2, 3], Infinity)).toEqual([[1, 2, 3]]);
});

test("groupItems keeps the order of first appearance", () => {
  expect([...groupItems(["bee", "ant", "bat"], getInitial)]).toEqual([
    ["b", ["bee", "bat"]],
    ["a", ["ant"]]
  ]);
});

test("removeDuplicates keeps the first item of each key", () => {
  expect(removeDuplicates(["bee", "ant", "bat"], getInitial)).toEqual([
    "bee",
    "ant"
  ]);
});

test("getChangedItems compares by identity", () => {
  const [kept, replaced] = [{ id: 1 }, { id: 2 }];
  expect(getChangedItems([kept, replaced], [kept, { id: 2 }])).toEqual([
    { id: 2 }
  ]);
});
