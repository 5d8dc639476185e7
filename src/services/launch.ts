import type { Device } from '../device/device';

import { deleteOrphanFiles } from './recordFiles';
import { openServices, type Services } from './services';
import { deleteTemporaryFiles } from './temporaryFiles';

/**
 * Opens the database, then starts the cleanup that an interrupted run may have left to do.
 * `scheduleTask` may postpone the search for orphan files, which lists every photo.
 */
export async function launchServices(
  device: Device,
  scheduleTask: (task: () => void) => void = (task) => task(),
): Promise<Services> {
  const services = await openServices(device);
  await deleteTemporaryFiles(device);
  scheduleTask(() => void deleteOrphanFiles(services));
  return services;
}
