import { useSetAtom } from "jotai";
import { useCallback, useEffect } from "react";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { useServices } from "../../../hooks/useEngine";
import { refreshContactAlerts } from "../logic/contactAlerts";
import { useServiceQuery } from "./useServiceQuery";

/** Reads the phone's contacts, and copies changed names and numbers into their alerts. */
export function usePhoneContacts() {
  const { contacts } = useServices();
  const updateAlerts = useSetAtom(contactAlertsAtom);
  const query = useServiceQuery(useCallback(() => contacts.getContacts(), [contacts]));
  const phoneContacts = query.value;

  useEffect(() => {
    if (phoneContacts) updateAlerts((alerts) => refreshContactAlerts(alerts, phoneContacts));
  }, [phoneContacts, updateAlerts]);

  return query;
}
