// Numbers come from ranges reserved for fiction: 555-0100 to 555-0199.
import type { DeviceContact } from "core/services/contacts-source";
import { createContact, type NumberInput } from "test/fakes/address-book";

function createPerson(name: string, ...numbers: NumberInput[]): DeviceContact {
  return createContact(`contact:${name}`, name, ...numbers);
}

function createCompany(name: string, ...numbers: NumberInput[]): DeviceContact {
  return { ...createPerson(name, ...numbers), firstName: "" };
}

const SILVA_HOME: NumberInput = ["home", "(415) 555-0121"];
const WEISS_HOME: NumberInput = ["home", "(312) 555-0155"];

/** A group member who is no longer in the address book. */
export const DELETED_CONTACT = createPerson("Hana Sato", "(510) 555-0146");

export const SAMPLE_CONTACTS: DeviceContact[] = [
  createPerson("Amara Diallo", "(415) 555-0103"),
  createPerson(
    "Ana Silva",
    "(415) 555-0132",
    ["work", "(415) 555-0177"],
    SILVA_HOME
  ),
  createPerson("Anders Berg", "(206) 555-0163"),
  createPerson("Ángel Ruiz", ["home", "(408) 555-0119"], "(408) 555-0184"),
  createPerson("Bea Lindqvist", ["iPhone", "+1 206 555 0171"]),
  createPerson("Ben Okafor", "(628) 555-0114"),
  createPerson("Carlos Silva", SILVA_HOME, "(415) 555-0133"),
  createPerson("Céline Dubois", "+1 (514) 555-0127"),
  createPerson("Chloé Martin", "(415) 555-0168"),
  createPerson("Daniel Kim", "(415) 555-0190"),
  createPerson("Dmitri Volkov", "917-555-0142", ["pager", "917-555-0143"]),
  createPerson("Elif Yılmaz", "(510) 555-0105"),
  createPerson("Felix Wagner", "(415) 555-0149"),
  createPerson("Grace Mensah", "(510) 555-0188"),
  createPerson("Hana Novak", "(415) 555-0151"),
  createPerson("Ingrid Sørensen", "(650) 555-0136", ["Cabin", "530.555.0112"]),
  createPerson("Ivan Petrov", "(650) 555-0108"),
  createPerson("Joanna Weiss", WEISS_HOME),
  createPerson("Jonas Müller", "(415) 555-0157"),
  createPerson("Kwame Boateng", ["workMobile", "(510) 555-0173"]),
  createPerson("Leila Haddad", "(628) 555-0139"),
  createPerson("Lucía Silva", "(415) 555-0134"),
  createPerson("Łukasz Kowalski", "+17735550126"),
  createPerson("Marcus Reed", "(707) 555-0161"),
  createPerson(
    "Maria Alejandra Guadalupe Fernández de Córdoba y Montenegro-Whitfield",
    "(305) 555-0195",
    ["Summer house on the lake", "(305) 555-0196"]
  ),
  createPerson("Mateo Ruiz", "(408) 555-0152"),
  createPerson("Mei Chen", "(415) 555-0117"),
  createPerson("Nguyễn Thị Linh", "(408) 555-0166"),
  createPerson("Noor Rahman", "(415) 555-0124"),
  createPerson("Olivia Brooks", "(925) 555-0109"),
  createPerson("Omar Farouk", "(510) 555-0181"),
  createPerson("Paul Weiss", WEISS_HOME),
  createPerson("Priya Nair", "(650) 555-0175", ["work", "(650) 555-0100,214"]),
  createPerson("Quinn Taylor", "(707) 555-0138"),
  createPerson("Rachel Adler", "(415) 555-0182"),
  createPerson("Rosa Ruiz", "(408) 555-0153"),
  createPerson("Sam Whitaker", "4155550159"),
  createPerson("Siobhán O’Brien", "(617) 555-0144"),
  createPerson("Sofia Rossi", "(415) 555-0106"),
  createPerson("Tariq Aziz", "(510) 555-0129"),
  createPerson("Tessa de Vries", "(415) 555-0193"),
  createPerson("Tomás Ruiz", "(408) 555-0154"),
  createPerson("Uma Patel", "(650) 555-0147"),
  createPerson("Victor Hale", "(925) 555-0172"),
  createPerson("Walter Finch"),
  createPerson("Wendy Park", "(415) 555-0111"),
  createPerson("Xavier Laurent", "(628) 555-0164"),
  createPerson("Yara Costa", "(510) 555-0137"),
  createPerson("Yusuf Demir", "(415) 555-0186"),
  createPerson("Zoë Campbell", "(415) 555-0198"),
  createPerson("Ελένη Παππά", "(718) 555-0122"),
  createPerson("Ольга Смирнова", "(718) 555-0158"),
  createPerson("נועה לוי", "(212) 555-0131"),
  createPerson("ليلى منصور", "(313) 555-0169"),
  { ...createPerson("김민준", "(213) 555-0116"), firstName: "민준" },
  { ...createPerson("山田 花子", "(808) 555-0141"), firstName: "花子" },
  { ...createPerson("王小明", "(626) 555-0178"), firstName: "小明" },
  createCompany("Bayview Dental", ["main", "(415) 555-0100"]),
  createCompany(
    "Luigi’s Pizza",
    ["work", "(415) 555-0160"],
    ["workFax", "(415) 555-0162"]
  ),
  createCompany("(650) 555-0199", ["", "(650) 555-0199"])
];

/** `names` lists first names, separated by spaces. */
export function findContacts(names: string): DeviceContact[] {
  return names.split(" ").map((firstName) => {
    const contact = SAMPLE_CONTACTS.find(
      (candidate) => candidate.firstName === firstName
    );
    if (!contact) throw new Error(`No contact has firstName "${firstName}"`);
    return contact;
  });
}
