import type { Contact } from "../../../core/platform/types/alerts";
import { extractDigits, normalizePhoneNumber } from "../../../models/phoneNumber";

const NON_ASCII_PATTERN = /[^ -~]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const PHONE_QUERY_PATTERN = /^[\d\s+()./-]+$/;

/** Characters that Unicode normalisation does not decompose. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  "’": "'",
};
const ASCII_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join("")}]`, "g");

interface SearchEntry {
  contact: Contact;
  normalizedLabel: string;
  /** The digits of every number, separated by spaces. */
  digits: string;
}

function removeAccents(text: string): string {
  return text
    .normalize("NFKD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(ASCII_EQUIVALENT_PATTERN, (character) => ASCII_EQUIVALENTS[character]);
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, removeAccents);
}

/** Returns "" unless `query` is a phone number or a part of one. */
function getQueryDigits(query: string): string {
  // A number that was saved in international form lacks the leading zero.
  return PHONE_QUERY_PATTERN.test(query)
    ? normalizePhoneNumber(query).replace(/^0+(?=\d)/, "")
    : "";
}

export function createSearchIndex(contacts: readonly Contact[]): SearchEntry[] {
  return contacts.map((contact) => ({
    contact,
    normalizedLabel: normalizeText(contact.displayLabel),
    digits: contact.phoneNumbers.map(extractDigits).join(" "),
  }));
}

/** Returns the contacts whose name contains every word of `query`, or whose number contains it. */
export function searchContacts(searchIndex: readonly SearchEntry[], query: string): Contact[] {
  const words = normalizeText(query).trim().split(/\s+/);
  const queryDigits = getQueryDigits(query);
  return searchIndex
    .filter(
      ({ normalizedLabel, digits }) =>
        words.every((word) => normalizedLabel.includes(word)) ||
        (queryDigits !== "" && digits.includes(queryDigits)),
    )
    .map((entry) => entry.contact);
}
