import { createFileName, getDrawingName } from "../../../../src/features/studio/logic/fileNames";

it.each([
  ["Cat_data.json", "Cat"],
  ["Cat_animation_data.json", "Cat"],
  ["Cat_data (2).json", "Cat"],
  ["Cat_data.json.txt", "Cat"],
  ["My  cat.JPEG", "My cat"],
  ["Cat v1.2", "Cat v1.2"],
  ["_data.json", ""],
  [`${"🐈".repeat(41)}.gif`, "🐈".repeat(40)],
])("names the drawing from %j %j", (fileName, expectedName) => {
  expect(getDrawingName(fileName)).toBe(expectedName);
});

it.each([
  ["AC/DC", "AC_DC.gif"],
  ["../up", "_._up.gif"],
  ['a\\b:c*?"<>|\n', "a_b_c_______.gif"],
  ["Café 🐈 #1", "Café 🐈 #1.gif"],
])("names the file for %j %j", (drawingName, expectedFileName) => {
  expect(createFileName(drawingName, ".gif")).toBe(expectedFileName);
});
