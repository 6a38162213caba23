import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext } from "react";

/**
 * Returns a function that shows the gallery after an import. It leaves a stack with a Studio screen
 * as it is, because going back to the gallery would close an editor that has unsaved changes.
 */
export function useOpenGallery() {
  const container = useContext(NavigationContainerRefContext);
  return () => {
    const routes = container?.getRootState()?.routes;
    const isInStudio = routes?.some(({ name }) => name === "studio" || name === "editor");
    if (!isInStudio) container?.navigate("studio");
  };
}
