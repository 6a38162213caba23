import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "../../../hooks/useEngine";

type QueryResult<Value> =
  { status: "loading" | "failed"; value?: undefined } | { status: "loaded"; value: Value };

/**
 * Calls `readValue` on mount and on each return to the app, since other apps change the value.
 * The previous result stays during a refresh. Memoise `readValue`.
 */
export function useServiceQuery<Value>(readValue: () => Promise<Value>) {
  const { appVisibility } = useServices();
  const [result, setResult] = useState<QueryResult<Value>>({ status: "loading" });
  const latestRequestIdRef = useRef(0);

  const refreshQuery = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    // The error is not logged, because its message can contain a name, a number or an address.
    const nextResult = await readValue().then<QueryResult<Value>, QueryResult<Value>>(
      (value) => ({ status: "loaded", value }),
      () => ({ status: "failed" }),
    );
    if (requestId === latestRequestIdRef.current) setResult(nextResult);
  }, [readValue]);

  useEffect(() => {
    refreshQuery();
    return appVisibility.subscribe((isAppVisible) => {
      if (isAppVisible) refreshQuery();
    });
  }, [appVisibility, refreshQuery]);

  function retryQuery() {
    setResult({ status: "loading" });
    refreshQuery();
  }

  return { ...result, refreshQuery, retryQuery };
}
