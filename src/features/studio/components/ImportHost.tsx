import { useAtom, useSetAtom } from "jotai";
import { useEffect } from "react";

import { useServices } from "../../../hooks/useEngine";
import { importRequestAtom, startImportAtom } from "../atoms/importAtoms";
import { ImportFlow } from "./import/ImportFlow";

/** Runs every import, from the picker or from another app, above whichever screen is open. */
export function ImportHost() {
  const { files } = useServices();
  const startImport = useSetAtom(startImportAtom);
  const [request, setRequest] = useAtom(importRequestAtom);

  useEffect(
    () => files.subscribeToIncomingFiles((file) => startImport(file, "otherApp")),
    [files, startImport],
  );

  if (!request) return null;
  return (
    <ImportFlow
      key={request.id}
      request={request}
      onEnd={() => setRequest((current) => (current === request ? null : current))}
    />
  );
}
