import { findByPhoneNumber, hasPhoneNumber } from "../../src/models/phoneNumber";

it.each([
  ["punctuation", "(020) 7946-0103", "02079460103"],
  ["a country code on the caller", "020 7946 0103", "+442079460103"],
  ["a country code on the saved number", "+44 20 7946 0103", "02079460103"],
  ["an international dialling prefix", "0044 20 7946 0103", "+442079460103"],
  ["a 7-digit saved number", "555 1234", "+3545551234"],
  ["an 8-digit saved number", "32 12 34 56", "+4532123456"],
  ["an 8-digit caller", "+45 32 12 34 56", "32123456"],
  ["a trunk zero within the last 9 digits", "02 123 45 67", "+3221234567"],
  ["an extension after a comma", "020 7946 0106,214", "+442079460106"],
  ["an extension after a semicolon", "020 7946 0106;214", "+442079460106"],
  ["a written extension", "020 7946 0106 ext. 214", "+442079460106"],
  ["the same short code", "3333", "3333"],
])("matches a number with %s", (_case, savedNumber, callerNumber) => {
  expect(hasPhoneNumber({ phoneNumbers: [savedNumber] }, callerNumber)).toBe(true);
});

it.each([
  ["a different last digit", "020 7946 0103", "+442079460104"],
  ["a different ninth digit from the end", "020 7946 0103", "+442179460103"],
  ["a 6-digit suffix", "460103", "+442079460103"],
  ["an empty number", "020 7946 0103", ""],
  ["two numbers without digits", "n/a", "Private"],
  ["the network's code for a withheld number", "2", "-2"],
])("does not match %s", (_case, savedNumber, callerNumber) => {
  expect(hasPhoneNumber({ phoneNumbers: [savedNumber] }, callerNumber)).toBe(false);
});

it("finds a contact by its second number", () => {
  const contacts = [{ id: "a", phoneNumbers: ["07700 900102", "020 7946 0102"] }];

  expect(findByPhoneNumber(contacts, "+442079460102").id).toBe("a");
});

it("prefers a full match to an earlier suffix match", () => {
  const contacts = [
    { id: "suffix", phoneNumbers: ["946 0103"] },
    { id: "full", phoneNumbers: ["020 7946 0103"] },
  ];

  expect(findByPhoneNumber(contacts, "+442079460103").id).toBe("full");
});
