import type { DeviceContact } from "core/services/contacts-source";
import type { TemplateValues } from "store/templates/rules";
import { createContact, type NumberInput } from "test/fakes/address-book";
import { SAMPLE_CONTACTS } from "./sample-contacts";
import { SAMPLE_TEMPLATES, type SendSeed } from "./sample-content";
import { createGroupSeed, type GroupSeed } from "./sample-groups";

/** Each holds 100 fictional numbers. The sample contacts use none of them. */
const AREA_CODES = `201 202 203 205 207 208 209 210 214 215 216 217 218 219 224
  225 228 229 231 234 239 240 248 251 252 253 254 256 260 262 267 269 270 276
  281 301 302 303 304 307 308 309 310 314 315 316 317 318 319 320 321 323 325
  330 334 336 337 339 347 351 352 360 361 386 401 402 404 405 406 407 409 410
  412 413 414 417 419 423 425 432 434 435 440 443 469 478 479 480 484 501 502
  503 504 505 507 508 509 512 513 515 516 517 518 520 540 541 551 559 561 562
  563 567 570 571 573 574 580 585 586 601 602 603 605 606 607 608 609 610 612
  614 615 616 618 619 620`.split(/\s+/);

const NAME_PARTS = SAMPLE_CONTACTS.filter(
  ({ name, firstName }) => firstName && name.startsWith(`${firstName} `)
).map(({ name }) => name.split(" "));
const FIRST_NAMES = NAME_PARTS.map((parts) => parts[0]);
const LAST_NAMES = [...new Set(NAME_PARTS.map((parts) => parts.at(-1)))];
const MIDDLE_INITIALS = ["", "A. ", "J. ", "L. ", "M. ", "R. "];

const GENERATED_GROUP_SIZE = 8;

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[Math.floor(index) % items.length];
  if (item === undefined) throw new Error("items is empty");
  return item;
}

function createList<Item>(count: number, create: (index: number) => Item) {
  return Array.from({ length: count }, (_, index) => create(index));
}

/** The sample contacts, then generated ones, of which a fifth has 2 numbers. */
export function generateContacts(count: number): DeviceContact[] {
  let numberCount = 0;

  function createNumber() {
    const areaCode = getCyclic(AREA_CODES, numberCount);
    const lineNumber =
      100 + (Math.floor(numberCount / AREA_CODES.length) % 100);
    numberCount += 1;
    return `(${areaCode}) 555-0${lineNumber}`;
  }

  return createList(count, (index) => {
    const sample = SAMPLE_CONTACTS[index];
    if (sample) return sample;
    const round = index / FIRST_NAMES.length;
    const firstName = getCyclic(FIRST_NAMES, index);
    const initial = getCyclic(MIDDLE_INITIALS, round / LAST_NAMES.length);
    const name = `${firstName} ${initial}${getCyclic(LAST_NAMES, round)}`;
    const numbers: NumberInput[] = [createNumber()];
    if (index % 5 === 0) numbers.push(["work", createNumber()]);
    return createContact(`contact:${index}`, name, ...numbers);
  });
}

export function generateGroups(
  count: number,
  contacts: readonly DeviceContact[]
): GroupSeed[] {
  const groupSize = Math.min(GENERATED_GROUP_SIZE, contacts.length);
  return createList(count, (groupIndex) =>
    createGroupSeed(
      `Team ${groupIndex + 1}`,
      createList(groupSize, (index) =>
        getCyclic(contacts, groupIndex * groupSize + index)
      )
    )
  );
}

export function generateSends(count: number, group: GroupSeed): SendSeed[] {
  const entries = group.entries.slice(0, 3);
  return createList(count, (index) => ({
    group: { ...group, entries },
    body: `Update ${index + 1}: the meeting starts at 7 pm.`,
    mode: "together",
    statuses: ["sent"],
    ageHours: 1 + index * 5
  }));
}

export function generateTemplates(count: number): TemplateValues[] {
  return createList(count, (index) => {
    const { title, body } = getCyclic(SAMPLE_TEMPLATES, index);
    return { title: `${title} ${index + 1}`, body };
  });
}
