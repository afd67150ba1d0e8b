import { createContact } from "test/fakes/address-book";
import {
  CARLA,
  finishComposer,
  getComposerNumbers,
  openCompose,
  sendOneByOne,
  sendTogether
} from "test/support/app/flows";
import {
  enterText,
  getButton,
  getField,
  getRadio,
  getText,
  getTexts,
  pressButton,
  pressRadio,
  queryText
} from "test/support/app/user";
import {
  ANA,
  BEN,
  createContacts,
  createNumber,
  NEW_NUMBER
} from "test/support/store/contacts";

describe("the name token", () => {
  test("is inserted by the Name button and counted with the longest name", async () => {
    await openCompose([ANA, CARLA]);
    await pressRadio("One by one");
    await enterText("Message", "Hi ");
    await pressButton("Insert each person's first name");
    expect(getField("Message")).toHaveDisplayValue("Hi {name}");
    expect(getText("8 characters · 1 text")).toBeOnTheScreen();
  });

  test("becomes a name that looks like a replacement pattern, exactly", async () => {
    const contact = createContact("pattern", "$& Jones", NEW_NUMBER);
    const { sms } = await openCompose([contact, ANA]);
    await sendOneByOne();
    expect(getText("Hi $&")).toBeOnTheScreen();

    await pressButton("Send to $&");
    expect(sms.requests).toEqual([
      { phoneNumbers: [NEW_NUMBER], body: "Hi $&" }
    ]);
  });

  test("in Together offers to switch to One by one", async () => {
    const { sms } = await openCompose([ANA, BEN]);
    await sendTogether("Hi {name}!");
    await pressButton("Switch to One by one");
    expect(getRadio("One by one")).toBeChecked();
    expect(getField("Message")).toHaveDisplayValue("Hi {name}!");
    expect(sms.requests).toEqual([]);
  });

  test("in Together offers to be removed", async () => {
    const { sms } = await openCompose([ANA, BEN]);
    await sendTogether("Hi {name}!");
    await pressButton("Remove {name}");
    expect(getField("Message")).toHaveDisplayValue("Hi!");
    expect(sms.requests).toEqual([]);
  });
});

test("a contact named $& is shown as it is", async () => {
  await openCompose([createContact("pattern", "$&", NEW_NUMBER)]);
  expect(getButton("Remove $&")).toBeOnTheScreen();
});

describe("batches", () => {
  test("are not offered for 10 recipients", async () => {
    await openCompose(createContacts(10), { isPremium: true });
    expect(queryText(/^Batches of/)).toBeNull();
  });

  test("are offered with their reason above 10 recipients", async () => {
    await openCompose(createContacts(21), { isPremium: true });
    expect(getText(/^Carriers may refuse one text/)).toBeOnTheScreen();
    expect(getTexts(/^Batches of/)).toEqual(["Batches of 10", "Batches of 20"]);
    expect(getRadio("All at once")).toBeChecked();
  });

  test("open one composer each", async () => {
    const services = await openCompose(createContacts(12), { isPremium: true });
    await pressRadio("Batches of 10");
    await sendTogether();
    await pressButton("Send batch 1");
    await finishComposer(services, "cancel");
    await pressButton("Send batch 2");
    const numbers = Array.from({ length: 12 }, (_, index) =>
      createNumber(index)
    );
    expect(getComposerNumbers(services)).toEqual([
      numbers.slice(0, 10),
      numbers.slice(10)
    ]);
  });
});
