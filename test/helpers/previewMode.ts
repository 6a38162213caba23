const TOY_NAMES = ["Clock", "Music", "Charge", "Pet", "Sand", "Badge", "Canvas"];

/** The rows or buttons that lead from Home to each toy in motion. An idle hourglass is a still. */
export const TOY_PATHS = TOY_NAMES.map((name) => ({
  name,
  rowTitles: name === "Sand" ? [name, "Start"] : [name],
}));

export const ERROR_PATTERN = /error|fail|could not|couldn't|not available|unavailable|no answer/i;
export const MATRIX_CONTROL_PATTERN = /^(Send to back|Test (on )?the back|Open toy picker)/;

/** The heading of each screen, and the rows or buttons that lead to it from Home. */
export const SCREEN_PATHS = [
  { heading: "Dotling", rowTitles: [] },
  ...TOY_NAMES.map((name) => ({ heading: name, rowTitles: [name] })),
  { heading: "New badge", rowTitles: ["Badge", "New badge"] },
  { heading: "Studio", rowTitles: ["Studio"] },
  { heading: "Untitled", rowTitles: ["Studio", "New drawing"] },
  { heading: "Alerts", rowTitles: ["Alerts"] },
  { heading: "Add contact", rowTitles: ["Alerts", "Add contact"] },
  { heading: "Contact", rowTitles: ["Alerts", "Add contact", "Amara Okafor"] },
  { heading: "Settings", rowTitles: ["Settings"] },
  { heading: "Permissions", rowTitles: ["Settings", "Permissions"] },
  { heading: "Backup", rowTitles: ["Settings", "Backup"] },
  { heading: "About", rowTitles: ["Settings", "About"] },
  { heading: "Licences", rowTitles: ["Settings", "About", "Licences"] },
];
