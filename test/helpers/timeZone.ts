/** Defined by `TimeZoneEnvironment.js`. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** Selects an IANA time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
