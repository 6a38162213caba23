import type { Contact } from "../../src/core/platform/types/alerts";

/** The numbers are in the ranges that Ofcom reserves for fiction. */
export const SAMPLE_CONTACTS: Contact[] = [
  { contactKey: "amara", displayLabel: "Amara Okafor", phoneNumbers: ["+44 7700 900101"] },
  { contactKey: "dentist", displayLabel: "Dentist", phoneNumbers: [] },
  {
    contactKey: "elodie",
    displayLabel: "Élodie Marchand",
    phoneNumbers: ["07700 900102", "(020) 7946 0102"],
  },
  { contactKey: "home", displayLabel: "Home", phoneNumbers: ["020 7946 0103"] },
  { contactKey: "kenji", displayLabel: "Kenji Watanabe", phoneNumbers: ["+44 7700 900104"] },
  {
    contactKey: "maximilian",
    displayLabel: "Maximilian Featherstonehaugh-Cholmondeley",
    phoneNumbers: ["+44 7700 900105"],
  },
  { contactKey: "office", displayLabel: "Office", phoneNumbers: ["020 7946 0106,214"] },
  { contactKey: "school", displayLabel: "School", phoneNumbers: ["020 7946 0107"] },
];

const GIVEN_NAMES = ["Ada", "Björn", "Chloé", "Dev", "Esi", "José", "Łucja", "Mei", "Omar", "Zoë"];
const FAMILY_NAMES = ["Adeyemi", "Brown", "García", "Müller", "Nguyễn", "O’Neil", "Sørensen"];

/** Returns up to 10,000 contacts with distinct names and numbers, grouped by given name. */
export function generateContacts(contactCount: number): Contact[] {
  return Array.from({ length: contactCount }, (_, index) => {
    const givenName = GIVEN_NAMES[Math.floor((index * GIVEN_NAMES.length) / contactCount)];
    return {
      contactKey: `generated-${index}`,
      displayLabel: `${givenName} ${FAMILY_NAMES[index % FAMILY_NAMES.length]} ${index + 1}`,
      phoneNumbers: [`01632 96${String(index).padStart(4, "0")}`],
    };
  });
}
