import { screen } from "@testing-library/react-native";

import { pressRow, renderApp } from "../helpers/renderApp";

it("shows the empty state and no drawings in Studio after a fresh install", async () => {
  await renderApp();

  await pressRow("Studio");

  expect(screen.getByText("No drawings yet. Tap + to create one.")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /^Options for/ })).toHaveLength(0);
});
