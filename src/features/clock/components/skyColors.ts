import type { SkyPhase } from "../logic/daylight";

interface SkyPalette {
  /** From the top of the card to the horizon. */
  gradient: string[];
  farHills: string;
  nearHills: string;
  starOpacity: number;
}

/** The sky is a picture, so it looks the same in both themes. */
export const SKY_PALETTES: Record<SkyPhase, SkyPalette> = {
  day: {
    gradient: ["#2B6CB8", "#4F9AD9", "#9CCDEB", "#FCE9C4"],
    farHills: "#4C7F9C",
    nearHills: "#173049",
    starOpacity: 0,
  },
  goldenHour: {
    gradient: ["#3B4A8C", "#9A6294", "#F08A5D", "#FFCF7D"],
    farHills: "#8C4A55",
    nearHills: "#33192B",
    starOpacity: 0,
  },
  twilight: {
    gradient: ["#141A3F", "#34306B", "#7A447A", "#E27D5F"],
    farHills: "#43284F",
    nearHills: "#181229",
    starOpacity: 0.5,
  },
  night: {
    gradient: ["#090D24", "#111A40", "#1C2A5A", "#33467F"],
    farHills: "#1A2550",
    nearHills: "#0E1430",
    starOpacity: 0.9,
  },
};

export const DIAL_COLORS = {
  /** Dark enough for a text contrast of 4.5 over every sky. */
  face: "#0C1435E6",
  text: "#FFFFFF",
  secondaryText: "#D5DCEE",
  daylight: "#FFC45C",
  night: "#FFFFFF59",
  moon: "#EEF1FF",
  markerBackground: "#131C40",
} as const;
