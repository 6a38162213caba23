import { dependencies } from "../../../../package.json";
import {
  getLicenseText,
  loadLicenseCatalog,
} from "../../../../src/features/settings/logic/licenseCatalog";

const { entries, paragraphs } = loadLicenseCatalog();
const names = entries.map((entry) => entry.name);

it("lists every direct dependency; `npm run generate:licenses` adds a missing one", () => {
  expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
});

it.each(["AndroidX", "Fresco", "Hermes", "Kotlin", "OkHttp"])(
  "lists %s, which only Gradle resolves",
  (name) => {
    expect(names).toContain(name);
  },
);

it.each(["jest", "metro", "react-native-web"])("omits %s, which does not ship", (name) => {
  expect(names).not.toContain(name);
});

it.each(["Doto", "Geist"])("has the copyright line of the %s font", (family) => {
  const entry = entries.find(({ name }) => name === `${family} font`);

  expect(getLicenseText(entry)).toContain(`Copyright 2024 The ${family} Project Authors`);
});

it("has each licence's text up to its warranty disclaimer", () => {
  expect(entries.filter((entry) => !/as is/i.test(getLicenseText(entry)))).toEqual([]);
});

it("stores each paragraph once", () => {
  expect([...new Set(paragraphs)]).toEqual(paragraphs);
});
