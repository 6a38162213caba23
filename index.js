import "react-native-get-random-values";

import { createElement } from "react";
import { AppRegistry } from "react-native";

import { startEngine } from "./src/app/startEngine";
import { createAndroidServices } from "./src/core/platform/android/createAndroidServices";

const engine = startEngine(createAndroidServices());

/** Runs when an Activity starts, so a process that a toy or an alert starts loads no UI module. */
function loadRootComponent() {
  const { App } = require("./src/app/App");
  const { LinearGradient } = require("react-native-linear-gradient");
  const nativeComponents = { Gradient: LinearGradient };

  return function Root() {
    return createElement(App, { engine, nativeComponents });
  };
}

AppRegistry.registerComponent("Dotling", loadRootComponent);
