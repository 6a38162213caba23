const COMPARED_DIGIT_COUNT = 9;
const MIN_SUFFIX_DIGIT_COUNT = 7;

/** Some networks report a withheld number as "-1" or "-2". */
const MIN_DIGIT_COUNT = 3;

const EXTENSION_PATTERN = /[,;].*|(ext|x)\.?\s*\d+\s*$/i;

/** The international form omits this zero, which a short number has among its compared digits. */
const TRUNK_PREFIX_PATTERN = /^0(?=\d{7,8}$)/;

/** Returns the digits before the extension. */
export function extractDigits(phoneNumber: string): string {
  return phoneNumber.replace(EXTENSION_PATTERN, "").replace(/\D/g, "");
}

/** Returns the last 9 digits, which the national and the international form have in common. */
export function normalizePhoneNumber(phoneNumber: string): string {
  return extractDigits(phoneNumber).replace(TRUNK_PREFIX_PATTERN, "").slice(-COMPARED_DIGIT_COUNT);
}

/** Returns the number of digits on which two phone numbers match; 0 when they are different. */
function countMatchingDigits(firstNumber: string, secondNumber: string): number {
  const firstDigits = normalizePhoneNumber(firstNumber);
  const secondDigits = normalizePhoneNumber(secondNumber);
  const digitCount = Math.min(firstDigits.length, secondDigits.length);
  const requiredCount = firstDigits === secondDigits ? MIN_DIGIT_COUNT : MIN_SUFFIX_DIGIT_COUNT;
  const hasSameSuffix = firstDigits.endsWith(secondDigits) || secondDigits.endsWith(firstDigits);
  return hasSameSuffix && digitCount >= requiredCount ? digitCount : 0;
}

export function hasPhoneNumber(contact: { phoneNumbers: string[] }, phoneNumber: string): boolean {
  return contact.phoneNumbers.some(
    (savedNumber) => countMatchingDigits(savedNumber, phoneNumber) > 0,
  );
}

/** Returns the contact that matches on the most digits; of equal matches, the first. */
export function findByPhoneNumber<Item extends { phoneNumbers: string[] }>(
  contacts: readonly Item[],
  phoneNumber: string,
): Item | undefined {
  let bestContact: Item | undefined;
  let bestDigitCount = 0;
  for (const contact of contacts) {
    for (const savedNumber of contact.phoneNumbers) {
      const digitCount = countMatchingDigits(savedNumber, phoneNumber);
      if (digitCount > bestDigitCount) {
        bestContact = contact;
        bestDigitCount = digitCount;
      }
    }
  }
  return bestContact;
}
