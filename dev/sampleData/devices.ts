import type { PairedDevice } from "../../src/core/platform/types/alerts";

export const SAMPLE_DEVICES: PairedDevice[] = [
  { address: "02:00:00:00:00:01", label: "Earbuds", category: "audio" },
  { address: "02:00:00:00:00:02", label: "Family car", category: "car" },
];
