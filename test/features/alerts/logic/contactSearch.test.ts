import { SAMPLE_CONTACTS } from "../../../../dev/sampleData/contacts";
import {
  createSearchIndex,
  searchContacts,
} from "../../../../src/features/alerts/logic/contactSearch";

const SEARCH_INDEX = createSearchIndex([
  ...SAMPLE_CONTACTS,
  { contactKey: "lucja", displayLabel: "Łucja O’Neil-Sørensen", phoneNumbers: [] },
  { contactKey: "olga", displayLabel: "Ольга (work)", phoneNumbers: [] },
]);

it.each([
  ["another case", "KENJI", ["kenji"]],
  ["no accent", "elodie", ["elodie"]],
  ["an extra accent", "ámara", ["amara"]],
  ["letters that do not decompose", "lucja sorensen", ["lucja"]],
  ["a straight apostrophe", "o'neil", ["lucja"]],
  ["another script", "ольга", ["olga"]],
  ["stray spaces", "  amara   oka ", ["amara"]],
  ["reversed words", "watanabe kenji", ["kenji"]],
  ["pattern characters", "(w", ["olga"]],
  ["a national number saved as international", "07700 900101", ["amara"]],
  ["an international number saved as national", "+44 20 7946 0107", ["school"]],
  ["part of a second number", "7946 0102", ["elodie"]],
  ["the start of a national number", "07700", ["amara", "elodie", "kenji", "maximilian"]],
  ["letters beside a digit", "flat 7", []],
  ["an unknown name", "quentin", []],
])("searches with %s", (_case, query, expectedKeys) => {
  const contacts = searchContacts(SEARCH_INDEX, query);

  expect(contacts.map((contact) => contact.contactKey)).toEqual(expectedKeys);
});

it("returns every contact for a blank query", () => {
  expect(searchContacts(SEARCH_INDEX, "  ")).toHaveLength(10);
});
