// Writes the launcher, splash and toy picker images. They are committed, so Gradle needs no script.
import { mkdirSync, writeFileSync } from "node:fs";

import { renderAppIcons } from "./images/appIcons";
import { renderPickerImages } from "./images/pickerImages";
import { RESOURCE_DIRECTORY } from "./projectFiles";

function writeImages(directoryName: string, imagesByName: Record<string, Buffer>): void {
  const outputDirectory = `${RESOURCE_DIRECTORY}/${directoryName}`;
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    writeFileSync(`${outputDirectory}/${name}.png`, image);
    console.log(`Wrote ${outputDirectory}/${name}.png`);
  }
}

async function generateImages(): Promise<void> {
  writeImages("drawable-xxxhdpi", renderAppIcons());
  writeImages("drawable-nodpi", await renderPickerImages());
}

generateImages();
