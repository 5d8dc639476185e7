import { createTimestamp } from '../domain/dates';
import type { Delivery } from '../domain/delivery';
import { getTenantEmails, type Unit } from '../domain/unit';
import { deleteDeliveryRow, insertDeliveries } from '../storage/deliveryRepository';

import type { Services } from './services';

interface DeliveryBatch extends Pick<Delivery, 'deliveredDate' | 'method'> {
  inspectionIds: readonly string[];
  units: readonly Unit[];
}

/** Logs one delivery for each inspection and unit, with the tenant's details as they are now. */
export function logDeliveries(
  { device, database }: Services,
  { inspectionIds, units, deliveredDate, method }: DeliveryBatch,
): Promise<void> {
  const createdAt = createTimestamp();
  const deliveries = inspectionIds.flatMap((inspectionId) =>
    units.map((unit) => ({
      id: device.system.createId(),
      inspectionId,
      unitId: unit.id,
      unitLabel: unit.label,
      deliveredDate,
      method,
      recipientName: unit.tenantName,
      recipientEmails: method === 'email' ? getTenantEmails(unit) : [],
      createdAt,
    })),
  );
  return database.write((db) => insertDeliveries(db, deliveries));
}

export function deleteDelivery({ database }: Services, id: string): Promise<void> {
  return database.write((db) => deleteDeliveryRow(db, id));
}
