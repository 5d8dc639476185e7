import { type CertificateFormValues, createCertificate } from '../domain/certificate';
import { insertInspection } from '../storage/inspectionRepository';

import { writeWithAttachments } from './attachments';
import { insertIntoChain } from './renewalLinks';
import type { Services } from './services';

interface CertificateFiling {
  values: CertificateFormValues;
  /** The record that the certificate renews. */
  predecessorId?: string;
}

/** Stores the record with its attachments, or on failure nothing. Returns its id. */
export async function fileCertificate(
  services: Services,
  { values, predecessorId }: CertificateFiling,
): Promise<string> {
  const certificate = createCertificate(services.device.system.createId(), values);
  await writeWithAttachments(services, certificate.id, values.attachments, async (db) => {
    await insertInspection(db, certificate);
    if (predecessorId !== undefined) await insertIntoChain(db, certificate.id, predecessorId);
  });
  return certificate.id;
}
