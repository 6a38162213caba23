import type { LocationFeed } from "../../src/core/platform/types/feeds";
import type { Coordinates } from "../../src/models/Coordinates";
import type { FakePermissions } from "./FakePermissions";

export class FakeLocation implements LocationFeed {
  coordinates: Coordinates | null = { lat: 51.51, lon: -0.13 };

  constructor(private readonly permissions: FakePermissions) {}

  async getLastKnownLocation(): Promise<Coordinates | null> {
    return this.permissions.grantedNames.has("location") ? this.coordinates : null;
  }
}
