import "react-native-get-random-values";

import { AppRegistry } from "react-native";

import { startEngine } from "./src/app/startEngine";
import { createAndroidServices } from "./src/core/platform/android/createAndroidServices";

const engine = startEngine(createAndroidServices());

/** Runs when an Activity starts, so a process that a toy or an alert starts loads no UI module. */
function loadRootComponent() {
  const { App } = require("./src/app/App");
  const nativeComponents = { Gradient: require("react-native-linear-gradient").default };

  return function Root() {
    return <App engine={engine} nativeComponents={nativeComponents} />;
  };
}

AppRegistry.registerComponent("Dotling", loadRootComponent);
