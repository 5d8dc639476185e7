import { deleteOrphanFiles } from './recordFiles';
import { openServices, type Services } from './services';
import { deleteTemporaryFiles } from './temporaryFiles';
import type { Device } from '../device/device';

/** Opens the database, then starts the cleanup that an interrupted run may have left to do. */
export async function launchServices(device: Device): Promise<Services> {
  const services = await openServices(device);
  await deleteTemporaryFiles(device);
  void deleteOrphanFiles(services);
  return services;
}
