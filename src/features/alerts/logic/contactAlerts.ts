import type { TFunction } from "i18next";

import { isShallowEqual } from "../../../core/isShallowEqual";
import type { Contact } from "../../../core/platform/types/alerts";
import { type ContactAlert, DEFAULT_CONTACT_ANIMATION_ID } from "../../../models/Alert";
import { hasPhoneNumber } from "../../../models/phoneNumber";

export function createContactAlert(id: string, contact: Contact): ContactAlert {
  return { id, ...contact, animationId: DEFAULT_CONTACT_ANIMATION_ID, reminderMin: 15 };
}

export function formatPhoneNumbers({ phoneNumbers }: Contact, t: TFunction): string {
  if (phoneNumbers.length === 0) return t("alerts.contacts.noNumber");

  // Non-breaking spaces restrict line breaks to the separators.
  return phoneNumbers.map((phoneNumber) => phoneNumber.replace(/ /g, "\u00a0")).join(" · ");
}

/**
 * True when two of the key, the name and a number agree. The key alone is not enough: it changes
 * when contacts are merged, and after a restore it can belong to someone else.
 */
function isSameContact(first: Contact, second: Contact): boolean {
  const hasSameKey = first.contactKey === second.contactKey;
  const hasSameLabel = first.displayLabel === second.displayLabel;
  if (hasSameKey && hasSameLabel) return true;

  return (
    (hasSameKey || hasSameLabel) &&
    first.phoneNumbers.some((phoneNumber) => hasPhoneNumber(second, phoneNumber))
  );
}

function coversEveryNumber(alert: ContactAlert, { phoneNumbers }: Contact): boolean {
  return (
    phoneNumbers.length > 0 &&
    phoneNumbers.every((phoneNumber) => hasPhoneNumber(alert, phoneNumber))
  );
}

/** Returns the contact's own alert, or else one that would match all of its calls first. */
export function findExistingAlert(
  alerts: ContactAlert[],
  contact: Contact,
): ContactAlert | undefined {
  return (
    alerts.find((alert) => isSameContact(alert, contact)) ??
    alerts.find((alert) => coversEveryNumber(alert, contact))
  );
}

function refreshContactAlert(alert: ContactAlert, contacts: readonly Contact[]): ContactAlert {
  // A phone can hold the same person twice, with different numbers in each copy.
  const matches = contacts.filter((candidate) => isSameContact(alert, candidate));
  const contact = matches.find((match) => match.contactKey === alert.contactKey) ?? matches.at(0);
  if (!contact) return alert;

  const isCurrent =
    contact.contactKey === alert.contactKey &&
    contact.displayLabel === alert.displayLabel &&
    isShallowEqual(contact.phoneNumbers, alert.phoneNumbers);
  return isCurrent ? alert : { ...alert, ...contact };
}

/** Copies edits of the phone's contacts into their alerts. Returns `alerts` when there are none. */
export function refreshContactAlerts(
  alerts: ContactAlert[],
  contacts: readonly Contact[],
): ContactAlert[] {
  const refreshedAlerts = alerts.map((alert) => refreshContactAlert(alert, contacts));
  return isShallowEqual(refreshedAlerts, alerts) ? alerts : refreshedAlerts;
}
