import { MAX_DRAWING_NAME_LENGTH } from "../../../models/Drawing";
import { truncateText } from "../../../models/text";

const EXTENSION_PATTERN = /(\.json)?\.[a-z][a-z\d]{1,4}$/i;

/** The community suffixes, with the counter that a repeated download appends. */
const SUFFIX_PATTERN = /(_animation)?_data( ?\(\d+\))?$/i;

/** Control characters, those that file systems reserve, and a leading dot. */
const RESERVED_CHARACTER_PATTERN = /[^ -~\u00A0-\uFFFF]|[/\\:*?"<>|]|^\./g;

/** Returns an empty string when `fileName` has nothing but a suffix or an extension. */
export function getDrawingName(fileName: string): string {
  const baseName = fileName.trim().replace(EXTENSION_PATTERN, "").replace(SUFFIX_PATTERN, "");
  return truncateText(baseName.replace(/\s+/g, " "), MAX_DRAWING_NAME_LENGTH).trim();
}

/** `suffix` includes the extension. */
export function createFileName(drawingName: string, suffix: string): string {
  return drawingName.replace(RESERVED_CHARACTER_PATTERN, "_") + suffix;
}
