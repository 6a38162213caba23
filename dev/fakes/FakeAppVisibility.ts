import type { AppVisibility } from "../../src/core/platform/types/system";
import { Emitter } from "./Emitter";

export class FakeAppVisibility extends Emitter<boolean> implements AppVisibility {
  private isVisible = false;

  isAppVisible(): boolean {
    return this.isVisible;
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.emitValue(isVisible);
  }

  /** Leaves the app and returns to it. */
  reopenApp(): void {
    this.setVisible(false);
    this.setVisible(true);
  }
}
