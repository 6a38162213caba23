import { fireEvent, screen } from "@testing-library/react-native";

import { pressByRole } from "./renderApp";

export async function pressTab(name: string) {
  // Paper's bar ignores presses until it has been laid out.
  fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
    nativeEvent: { layout: { width: 360, height: 80 } },
  });
  await pressByRole("tab", name);
}
