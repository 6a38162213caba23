import type { Contact, ContactsPicker } from "../../src/core/platform/types/alerts";
import { SAMPLE_CONTACTS } from "../sampleData/contacts";
import type { FakePermissions } from "./FakePermissions";
import { type ResponseMode, simulateResponse } from "./simulateResponse";

export class FakeContacts implements ContactsPicker {
  contacts = SAMPLE_CONTACTS;
  responseMode: ResponseMode = "instant";

  constructor(private readonly permissions: FakePermissions) {}

  async getContacts(): Promise<Contact[]> {
    this.permissions.assertGranted("contacts");
    const { contacts } = this;
    await simulateResponse(this.responseMode);
    return contacts;
  }
}
