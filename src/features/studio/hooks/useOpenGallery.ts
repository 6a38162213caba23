import { useAppNavigation } from "../../../hooks/useAppNavigation";

/**
 * Returns a function that shows the gallery after an import. It leaves a stack with a Studio screen
 * as it is, because going back to the gallery would close an editor that has unsaved changes.
 */
export function useOpenGallery() {
  const navigation = useAppNavigation();
  return () => {
    const { routes } = navigation.getState();
    const isInStudio = routes.some(({ name }) => name === "studio" || name === "editor");
    if (!isInStudio) navigation.navigate("studio");
  };
}
